import { requireNativeModule } from 'expo';
import { createVideoPlayer } from 'expo-video';
import { Platform } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { createVideoPlayerDouble } from '../../../test/createVideoPlayerDouble';
import { flushPromises, openTestAccount } from '../../../test/openTestAccount';
import { createMediaPlayer } from './createMediaPlayer';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-video', () => ({ createVideoPlayer: jest.fn(), VideoView: () => null }));

const SOURCE = { url: 'https://media.example/a.mp4', title: 'Listening', subtitle: 'Module 2' };

let native;
let player;
let events;
let disconnectOutput;

const listEventTypes = () => events.map(event => event.type);
const listPositions = () => events.flatMap(event => event.positionSec ?? []);

const startLoading = async (startSec = 754) => {
  player.load(SOURCE, startSec);
  await flushPromises();
};

const loadSource = async () => {
  await startLoading();
  native.finishLoading();
  events.length = 0;
};

const playSource = async () => {
  await loadSource();
  player.play();
  events.length = 0;
};

beforeEach(() => {
  native = createVideoPlayerDouble(Platform.OS);
  createVideoPlayer.mockReturnValue(native);
  // iOS pauses the native player itself, and Android only broadcasts the disconnection.
  disconnectOutput = native.pause;
  requireNativeModule.mockReturnValue({
    addListener: (_eventName, listener) => (disconnectOutput = listener),
  });
  player = createMediaPlayer();
  events = [];
  player.subscribe(event => events.push(event));
});

describe('loading', () => {
  test('ends paused at the start position, with the duration', async () => {
    await startLoading(754);
    native.finishLoading();
    expect(events).toEqual([{ type: 'loaded', durationSec: 900 }]);
    expect(native).toMatchObject({ currentTime: 754, playing: false });
  });

  test('reports no position until the source is ready', async () => {
    await startLoading();
    native.tick();
    expect(listPositions()).toEqual([]);
    expect(player.getPositionSec()).toBeUndefined();
  });

  test('repeats a seek that the native player dropped', async () => {
    await startLoading(754);
    native.finishLoading({ dropsSeek: true });
    native.finishSeek();
    expect(native.currentTime).toBe(754);
  });

  test('applies a seek made during the replacement to the new source', async () => {
    player.load(SOURCE, 754);
    player.seek(100);
    await flushPromises();
    native.finishLoading();
    expect(native.currentTime).toBe(100);
  });

  test('lets the later of two overlapping loads win', async () => {
    player.load({ ...SOURCE, url: 'https://media.example/b.mp4' }, 10);
    await startLoading(754);
    native.finishLoading();
    expect(listEventTypes()).toEqual(['loaded']);
    expect(native).toMatchObject({ currentTime: 754, source: { uri: SOURCE.url } });
  });

  test('does not carry the playing state over to the next source', async () => {
    await playSource();
    await loadSource();
    expect(native.playing).toBe(false);
  });

  test('fails on an error status, although replaceAsync resolved', async () => {
    await startLoading();
    native.setStatus('error');
    expect(listEventTypes()).toEqual(['failed']);
  });

  test('fails when replaceAsync rejects', async () => {
    native.replaceAsync = () => Promise.reject(new Error('Unsupported source'));
    await startLoading();
    expect(listEventTypes()).toEqual(['failed']);
  });
});

describe('background playback', () => {
  test('is enabled, with the title on the lock screen, once playback starts', async () => {
    await playSource();
    expect(native).toMatchObject({
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
      source: { metadata: { title: 'Listening', artist: 'Module 2' } },
    });
  });

  test('shows no notification for a source that never played', async () => {
    await loadSource();
    expect(native.showNowPlayingNotification).toBe(false);
  });

  test('reports lock-screen commands', async () => {
    await playSource();
    native.pause();
    native.play();
    expect(listEventTypes()).toEqual(['paused', 'playing']);
  });

  test('unloading removes the notification and emits nothing', async () => {
    await playSource();
    player.unload();
    await flushPromises();
    expect(native).toMatchObject({ source: null, showNowPlayingNotification: false });
    expect(events).toEqual([]);
  });
});

describe('speed', () => {
  test('changes during playback, with the pitch kept', async () => {
    await playSource();
    player.setRate(1.5);
    expect(native).toMatchObject({ playbackRate: 1.5, preservesPitch: true, playing: true });
  });

  test('does not start a paused player', async () => {
    await loadSource();
    player.setRate(2);
    expect(native.playing).toBe(false);
  });

  test('chosen while paused applies when the lock screen resumes playback', async () => {
    await loadSource();
    player.setRate(2);
    native.play();
    expect(native.playbackRate).toBe(2);
  });
});

describe('playing', () => {
  test('never reports the position from before a seek', async () => {
    await playSource();
    player.seek(100);
    native.tick();
    native.finishSeek();
    native.tick();
    expect(Math.round(Math.max(...listPositions()))).toBeLessThanOrEqual(101);
  });

  test('reports buffering, not a pause, when the buffer runs empty', async () => {
    await playSource();
    native.setStatus('loading');
    native.setStatus('readyToPlay');
    expect(listEventTypes()).toEqual(['buffering', 'buffered', 'playing']);
  });

  test('reports a failure, not a pause, on an error', async () => {
    await playSource();
    native.setStatus('error');
    expect(listEventTypes()).toEqual(['failed']);
  });

  test('reports the end once', async () => {
    await playSource();
    native.endAt(900);
    expect(listEventTypes()).toEqual(['ended', 'paused']);
  });

  test('reports an end far before the duration as a failure', async () => {
    await playSource();
    native.endAt(780);
    expect(listEventTypes()).toEqual(['failed']);
  });
});

describe('a lesson that plays in the background', () => {
  const expectedState = { playing: true, hasForegroundService: Platform.OS === 'android' };
  let account;

  const finishLoading = async () => {
    await flushPromises();
    native.finishLoading();
  };

  beforeEach(async () => {
    account = await openTestAccount({ ...createTestServices(), player });
    account.playback.playLessonFrom('lesson-1', 890);
    await finishLoading();
    native.isAppInBackground = true;
  });

  test("keeps Android's foreground service for the next lesson", async () => {
    native.endAt(900);
    await finishLoading();
    expect(native).toMatchObject(expectedState);
  });

  test("keeps Android's foreground service through a reload", async () => {
    native.setStatus('error');
    await finishLoading();
    expect(native).toMatchObject(expectedState);
  });

  test('pauses when the headphones are disconnected', () => {
    disconnectOutput();
    expect(native.playing).toBe(false);
    expect(account.playback.isPlaying()).toBe(false);
  });

  test("ends Android's foreground service when nothing follows", async () => {
    account.playback.sleepTimer.set('endOfItem');
    native.endAt(900);
    expect(native.hasForegroundService).toBe(false);
  });
});
