import { requireNativeModule } from 'expo';
import { createVideoPlayer, type VideoPlayerStatus, VideoView } from 'expo-video';
import { createElement, memo } from 'react';
import { Platform } from 'react-native';
import type { MediaPlayer, PlayerEvent, PlayerSource } from '../../types/player';
import { createEmitter } from '../../utils/createEmitter';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
const POSITION_TOLERANCE_SEC = 2;
const MAX_STALE_UPDATE_COUNT = 4;

/** Implemented in modules/audio-output, for Android. iOS pauses the player itself. */
interface AudioOutputModule {
  addListener(eventName: 'onDisconnect', listener: () => void): void;
}

export const createMediaPlayer = (): MediaPlayer => {
  const player = createVideoPlayer(null);
  const events = createEmitter<PlayerEvent>();
  let phase: 'empty' | 'replacing' | 'preparing' | 'loaded' = 'empty';
  /** The last status reported since the current load began. */
  let status: VideoPlayerStatus | undefined;
  let loadId = 0;
  let pendingSeekSec: number | undefined;
  let staleUpdateCount = 0;
  let rate = 1;
  let appliedRate: number | undefined;
  let isPlayRequested = false;
  let hasEnded = false;

  // The default is false on Android.
  player.preservesPitch = true;
  // The hidden view would keep the screen on for audio too.
  player.keepScreenOnWhilePlaying = false;

  const reportFailure = (): void => {
    phase = 'empty';
    events.emit({ type: 'failed' });
  };

  const pause = (): void => {
    isPlayRequested = false;
    player.pause();
  };

  const seek = (positionSec: number): void => {
    pendingSeekSec = positionSec;
    staleUpdateCount = 0;
    // A seek during `replaceAsync` can reach the previous source.
    if (phase === 'preparing' || phase === 'loaded') player.currentTime = positionSec;
  };

  // On iOS, assigning `playbackRate` starts a paused player.
  const applyRateIfPlaying = (): void => {
    if (!isPlayRequested || appliedRate === rate) return;
    appliedRate = rate;
    player.playbackRate = rate;
  };

  /** Android reports 0 while loading, and iOS the previous position until a seek finishes. */
  const confirmPosition = (positionSec: number): number | undefined => {
    if (phase !== 'loaded') return undefined;
    if (Math.abs(positionSec - (pendingSeekSec ?? positionSec)) > POSITION_TOLERANCE_SEC) {
      if (status !== 'loading') staleUpdateCount += 1;
      if (staleUpdateCount <= MAX_STALE_UPDATE_COUNT) return undefined;
    }
    pendingSeekSec = undefined;
    return positionSec;
  };

  const finishLoadIfSettled = (): void => {
    if (status === 'error') return reportFailure();
    // Android is idle, and never ready, when the start position is past the end.
    if (status !== 'readyToPlay' && !(status === 'idle' && hasEnded)) return;
    phase = 'loaded';
    if (pendingSeekSec !== undefined && Math.abs(player.currentTime - pendingSeekSec) > 0.5) {
      seek(pendingSeekSec);
    }
    events.emit({ type: 'loaded', durationSec: player.duration });
  };

  const beginReplacement = (nextPhase: typeof phase): number => {
    phase = nextPhase;
    status = undefined;
    appliedRate = undefined;
    return (loadId += 1);
  };

  const load = async (
    { url, title, subtitle }: PlayerSource,
    startSec: number,
    willPlay: boolean
  ): Promise<void> => {
    // A pause ends Android's foreground service, which cannot be started from the background.
    const shouldPause = !willPlay || Platform.OS !== 'android';
    const currentLoadId = beginReplacement('replacing');
    if (shouldPause) pause();
    pendingSeekSec = startSec;
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
    try {
      await player.replaceAsync({ uri: url, metadata: { title, artist: subtitle } });
    } catch (error) {
      logWarning('Replacing the media source failed', error);
      if (currentLoadId === loadId) reportFailure();
      return;
    }
    if (currentLoadId !== loadId) return;
    phase = 'preparing';
    hasEnded = false;
    if (shouldPause) pause();
    seek(pendingSeekSec);
    finishLoadIfSettled();
  };

  player.addListener('statusChange', change => {
    status = change.status;
    if (phase === 'preparing') finishLoadIfSettled();
    else if (phase !== 'loaded') return;
    else if (status === 'error') reportFailure();
    else if (status === 'loading') events.emit({ type: 'buffering' });
    else if (status === 'readyToPlay') events.emit({ type: 'buffered' });
  });

  player.addListener('playingChange', ({ isPlaying }) => {
    // Both platforms also report "not playing" while they buffer.
    if (phase !== 'loaded' || (!isPlaying && status === 'loading')) return;
    isPlayRequested = isPlaying;
    if (isPlaying) hasEnded = false;
    applyRateIfPlaying();
    events.emit({ type: isPlaying ? 'playing' : 'paused' });
  });

  player.addListener('timeUpdate', ({ currentTime }) =>
    events.emit({ type: 'timeUpdate', positionSec: confirmPosition(currentTime) })
  );

  // Android repeats this event, and emits it for an emptied player.
  player.addListener('playToEnd', () => {
    if (hasEnded) return;
    hasEnded = true;
    if (phase !== 'loaded') return;
    if (player.duration - player.currentTime > POSITION_TOLERANCE_SEC) return reportFailure();
    events.emit({ type: 'ended' });
  });

  if (Platform.OS === 'android') {
    requireNativeModule<AudioOutputModule>('AudioOutput').addListener('onDisconnect', () =>
      events.emit({ type: 'outputDisconnected' })
    );
  }

  return {
    View: memo(function MediaPlayerView() {
      return createElement(VideoView, {
        player,
        nativeControls: false,
        contentFit: 'contain',
        allowsVideoFrameAnalysis: false,
        // A SurfaceView does not follow scrolling and screen transitions.
        surfaceType: 'textureView',
        style: { width: '100%', height: '100%' },
      });
    }),
    load: (source, startSec, willPlay) => void load(source, startSec, willPlay),
    unload: () => {
      beginReplacement('empty');
      pause();
      player.timeUpdateEventInterval = 0;
      player.showNowPlayingNotification = false;
      runDetached('Unloading the media source', player.replaceAsync(null));
    },
    play: () => {
      // Android keeps a stream alive in the background only while the notification is enabled.
      if (!player.showNowPlayingNotification) {
        player.staysActiveInBackground = true;
        player.showNowPlayingNotification = true;
      }
      isPlayRequested = true;
      applyRateIfPlaying();
      player.play();
    },
    pause,
    seek,
    setRate: nextRate => {
      rate = nextRate;
      applyRateIfPlaying();
    },
    getPositionSec: () => confirmPosition(player.currentTime),
    getIsPlaying: () => player.playing,
    subscribe: events.subscribe,
  };
};
