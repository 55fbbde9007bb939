import { createEmitter } from '../src/utils/createEmitter';

/**
 * A double of expo-video's player with the native behavior of `platform`. The test decides when a
 * load or a seek finishes.
 */
export const createVideoPlayerDouble = (platform: 'android' | 'ios') => {
  const isAndroid = platform === 'android';
  const events = createEmitter();
  const emit = (name, payload = {}) => events.emit({ name, payload });
  let status = 'idle';
  let positionSec = 0;
  let seekTargetSec;
  let rate = 1;
  let isReplacing = false;
  let playsWhenReady = false;

  const updatePlaying = () => {
    const isPlaying = playsWhenReady && status === 'readyToPlay';
    if (isPlaying === player.playing) return;
    player.playing = isPlaying;
    emit('playingChange', { isPlaying });
  };

  const setStatus = nextStatus => {
    status = nextStatus;
    emit('statusChange', { status });
    updatePlaying();
  };

  const setPlaysWhenReady = value => {
    playsWhenReady = value;
    if (!value || !player.isAppInBackground) player.hasForegroundService = isAndroid && value;
    updatePlaying();
  };

  const player = {
    source: null,
    playing: false,
    duration: 0,
    preservesPitch: !isAndroid,
    staysActiveInBackground: false,
    showNowPlayingNotification: false,
    timeUpdateEventInterval: 0,
    isAppInBackground: false,
    /** A pause ends it, and Android 12 refuses to start it from the background. */
    hasForegroundService: false,

    get currentTime() {
      return positionSec;
    },
    set currentTime(targetSec) {
      // A seek during the replacement reaches the previous source.
      if (isReplacing) return;
      seekTargetSec = targetSec;
      if (isAndroid && status !== 'loading') player.finishSeek();
    },
    get playbackRate() {
      return rate;
    },
    set playbackRate(value) {
      rate = value;
      if (!isAndroid) setPlaysWhenReady(true);
    },

    addListener: (name, listener) =>
      events.subscribe(event => event.name === name && listener(event.payload)),
    play: () => setPlaysWhenReady(true),
    pause: () => setPlaysWhenReady(false),
    // Resolves for a missing or corrupt file too.
    replaceAsync: async source => {
      isReplacing = true;
      await Promise.resolve();
      isReplacing = false;
      positionSec = 0;
      seekTargetSec = undefined;
      Object.assign(player, { source, duration: 0 });
      if (!source && isAndroid) emit('playToEnd');
      setStatus(source ? 'loading' : 'idle');
    },

    setStatus,
    finishSeek: () => {
      positionSec = seekTargetSec ?? positionSec;
      seekTargetSec = undefined;
    },
    finishLoading: ({ dropsSeek = false } = {}) => {
      if (dropsSeek) seekTargetSec = undefined;
      player.finishSeek();
      player.duration = 900;
      setStatus('readyToPlay');
    },
    /** Android ticks on wall time, even while paused or loading; iOS ticks on media time. */
    tick: () => {
      if (player.playing) positionSec += player.timeUpdateEventInterval * rate;
      if (player.timeUpdateEventInterval > 0 && (isAndroid || player.playing)) {
        emit('timeUpdate', { currentTime: positionSec });
      }
    },
    endAt: endSec => {
      positionSec = endSec;
      emit('playToEnd');
      if (!isAndroid) return setPlaysWhenReady(false);
      setStatus('idle');
      emit('playToEnd');
    },
  };
  return player;
};
