import { createEmitter } from '../src/utils/createEmitter';

const TICK_INTERVAL_MS = 500;

/**
 * A `MediaPlayer` that plays on Jest's fake timers. A URL in `failingUrls` fails to load, and one
 * in `hangingUrls` never finishes loading. `emit` sends an event as the OS would.
 */
export const createFakePlayer = () => {
  const events = createEmitter();
  let isLoaded = false;
  let tickTimer;

  const emitTick = () => {
    if (player.isPlaying && !player.isStalled) {
      const stepSec = (TICK_INTERVAL_MS / 1000) * player.rate;
      player.positionSec = Math.min(player.positionSec + stepSec, player.durationSec);
    }
    events.emit({ type: 'timeUpdate', positionSec: player.getPositionSec() });
    if (player.isPlaying && player.positionSec === player.durationSec) {
      player.isPlaying = false;
      events.emit({ type: 'ended' });
    }
  };

  const setPlaying = isPlaying => {
    if (!isLoaded || player.isPlaying === isPlaying) return;
    player.isPlaying = isPlaying;
    void Promise.resolve().then(() => events.emit({ type: isPlaying ? 'playing' : 'paused' }));
  };

  const player = {
    source: undefined,
    loadedUrls: [],
    failingUrls: new Set(),
    hangingUrls: new Set(),
    durationSec: 900,
    positionSec: 0,
    rate: 1,
    isPlaying: false,
    /** Stops the position until the next load. */
    isStalled: false,
    emit: events.emit,

    View: () => null,
    load: async (source, startSec) => {
      player.unload();
      Object.assign(player, { source, positionSec: startSec, isStalled: false });
      player.loadedUrls.push(source.url);
      tickTimer = setInterval(emitTick, TICK_INTERVAL_MS);
      await Promise.resolve();
      if (player.source !== source || player.hangingUrls.has(source.url)) return;
      isLoaded = !player.failingUrls.has(source.url);
      events.emit({ type: isLoaded ? 'loaded' : 'failed', durationSec: player.durationSec });
    },
    unload: () => {
      clearInterval(tickTimer);
      isLoaded = false;
      Object.assign(player, { source: undefined, isPlaying: false });
    },
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    seek: positionSec => void (player.positionSec = positionSec),
    setRate: rate => void (player.rate = rate),
    getPositionSec: () => (isLoaded ? player.positionSec : undefined),
    getIsPlaying: () => player.isPlaying,
    subscribe: events.subscribe,
  };
  return player;
};
