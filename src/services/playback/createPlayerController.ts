import {
  clampPositionSec,
  getKnownDurationSec,
  isNearEnd,
  isPositionJump,
} from '../../domain/playback';
import type { Unsubscribe } from '../../types/device';
import type { PlayerEvent } from '../../types/player';
import { createEmitter } from '../../utils/createEmitter';
import type { AccountContext } from '../account/createAccountContext';
import type { SourceLoader } from './createSourceLoader';
import type { PlaybackItem, PlaybackStore } from './playbackState';
import { EMPTY_PLAYBACK_STATE, isFailureStatus } from './playbackState';

const STALL_TIMEOUT_MS = 15_000;
const LONG_PAUSE_MS = 5 * 60_000;
const STALL_TIMEOUT_AFTER_LONG_PAUSE_MS = 4_000;
const STABLE_PLAYBACK_SEC = 5;

type ControllerEvent =
  /** `elapsedSec` is real time; `playedSinceSeekSec` is media time. */
  | { type: 'advanced'; elapsedSec: number; playedSinceSeekSec: number }
  | { type: 'seeked' | 'ended' };

/** Drives the player for one item at a time, and keeps the store equal to it. */
export interface PlayerController {
  open(item: PlaybackItem, startSec: number): void;
  play(): void;
  pause(): void;
  /** A seek by the user. */
  seek(positionSec: number): void;
  /** Changes the position without a `seeked` event, so that nothing is saved. */
  moveTo(positionSec: number): void;
  /** Reads the position now, ahead of the next time update. */
  refreshPosition(): void;
  stop(): void;
  subscribe(listener: (event: ControllerEvent) => void): Unsubscribe;
}

export const createPlayerController = (
  { services: { player }, stores, lifecycle }: AccountContext,
  store: PlaybackStore,
  loader: SourceLoader
): PlayerController => {
  const { getState, setState } = store;
  const { watchdog } = loader;
  const events = createEmitter<ControllerEvent>();
  let playedSinceSeekSec = 0;
  let positionChangedAt = 0;

  const isLoaded = (): boolean => !!loader.getSourceKind() && getState().status !== 'loading';

  const setPosition = (positionSec: number): void => {
    const { status } = getState();
    playedSinceSeekSec = 0;
    setState({ positionSec, status: status === 'ended' ? 'ready' : status });
  };

  const moveTo = (targetSec: number): void => {
    const positionSec = clampPositionSec(targetSec, getState().durationSec);
    setPosition(positionSec);
    if (loader.getSourceKind()) player.seek(positionSec);
    if (isLoaded() && getState().isPlaying) watchdog.start(STALL_TIMEOUT_MS);
  };

  const handlePosition = (positionSec: number | undefined): void => {
    if (positionSec === undefined || !isLoaded()) return;
    const { isPlaying, positionSec: previousSec } = getState();
    const rate = stores.settings.getState().playbackRate;
    const changeSec = positionSec - previousSec;
    const expectedChangeSec = isPlaying ? ((Date.now() - positionChangedAt) / 1000) * rate : 0;

    if (isPositionJump(changeSec, expectedChangeSec)) {
      setPosition(positionSec);
      events.emit({ type: 'seeked' });
    } else if (isPlaying && changeSec > 0) {
      positionChangedAt = Date.now();
      playedSinceSeekSec += changeSec;
      if (playedSinceSeekSec >= STABLE_PLAYBACK_SEC) loader.resetReloadCount();
      watchdog.start(STALL_TIMEOUT_MS);
      setState({ positionSec, status: 'ready' });
      events.emit({ type: 'advanced', elapsedSec: changeSec / rate, playedSinceSeekSec });
    }
  };

  const refreshPosition = (): void => {
    if (isLoaded()) handlePosition(player.getPositionSec());
  };

  const markPlaying = (): void => {
    const isStale =
      loader.getSourceKind() === 'stream' && Date.now() - positionChangedAt >= LONG_PAUSE_MS;
    positionChangedAt = Date.now();
    watchdog.start(isStale ? STALL_TIMEOUT_AFTER_LONG_PAUSE_MS : STALL_TIMEOUT_MS);
    setState({ isPlaying: true, hasStarted: true });
  };

  const markPaused = (): void => {
    refreshPosition();
    if (isLoaded()) watchdog.cancel();
    setState({ isPlaying: false });
  };

  const pause = (): void => {
    loader.cancelAutoResume();
    if (!getState().isPlaying) return;
    player.pause();
    markPaused();
  };

  const play = (): void => {
    const { item, status, isPlaying } = getState();
    if (!item || isPlaying) return;
    if (status === 'ended') moveTo(0);
    if (isLoaded()) {
      markPlaying();
      player.play();
      void loader.preferLocalFile();
      return;
    }
    setState({ isPlaying: true, hasStarted: true });
    if (status !== 'loading') loader.load({ ignoresConnectivity: isFailureStatus(status) });
  };

  const handleLoaded = (measuredSec: number): void => {
    const isMeasured = Number.isFinite(measuredSec) && measuredSec > 0;
    const { durationSec: previousDurationSec, positionSec } = getState();
    const durationSec = isMeasured ? measuredSec : previousDurationSec;
    watchdog.cancel();
    positionChangedAt = Date.now();
    playedSinceSeekSec = 0;
    setState({ status: 'ready', durationSec });
    // The media can be shorter than the duration that the school published.
    const isPastEnd = isMeasured && positionSec >= Math.floor(durationSec);
    // Without a duration, the start position could not be checked against the end.
    const startsNearEnd = previousDurationSec === 0 && isNearEnd(positionSec, durationSec);
    if (isPastEnd || startsNearEnd) moveTo(0);
    if (!getState().isPlaying) return;
    markPlaying();
    player.play();
  };

  const handleEnded = (): void => {
    refreshPosition();
    watchdog.cancel();
    setState({ status: 'ended', isPlaying: false, positionSec: getState().durationSec });
    events.emit({ type: 'ended' });
    // A listener may have started the next item, for which the player must not pause.
    if (!getState().isPlaying) player.pause();
  };

  const handleEvent = (event: PlayerEvent): void => {
    // This applies without a source too, because a reconnect can resume playback.
    if (event.type === 'outputDisconnected') return pause();
    if (!loader.getSourceKind()) return;
    const { status, isPlaying } = getState();
    switch (event.type) {
      case 'loaded':
        return handleLoaded(event.durationSec);
      case 'timeUpdate':
        handlePosition(event.positionSec);
        return watchdog.checkDeadline();
      case 'playing':
        if (isPlaying || !isLoaded()) return;
        if (status === 'ended') moveTo(0);
        return markPlaying();
      case 'paused':
        if (isPlaying && isLoaded()) markPaused();
        return;
      case 'buffering':
        if (status === 'ready') setState({ status: 'buffering' });
        return;
      case 'buffered':
        if (status === 'buffering') setState({ status: 'ready' });
        return;
      case 'ended':
        return handleEnded();
      case 'failed':
        return loader.handleFailure();
    }
  };

  lifecycle.onDispose(player.subscribe(handleEvent));

  return {
    play,
    pause,
    moveTo,
    refreshPosition,
    subscribe: events.subscribe,
    open: (item, startSec) => {
      pause();
      const durationSec = getKnownDurationSec(item.durationSec, startSec);
      setState({
        item,
        status: 'loading',
        hasStarted: false,
        positionSec: clampPositionSec(startSec, durationSec),
        durationSec,
      });
      loader.load();
    },
    seek: positionSec => {
      if (!getState().item || !Number.isFinite(positionSec)) return;
      moveTo(positionSec);
      events.emit({ type: 'seeked' });
    },
    stop: () => {
      if (!getState().item) return;
      pause();
      loader.unload();
      setState(EMPTY_PLAYBACK_STATE);
    },
  };
};
