import { buildLessonDocument } from '../../../test/builders';
import { downloadLessons } from '../../../test/downloadHelpers';
import { flushPromises } from '../../../test/openTestAccount';
import { advanceSeconds, createPlaybackFixture } from '../../../test/playbackFixture';

const STREAM_URL = 'https://media.example/lesson-1.mp4';
const LOCAL_URL = 'file:///documents/lesson-1.mp4';

let fixture;
let playback;
let player;

const setConnectionType = async connectionType => {
  fixture.services.network.setConnectionType(connectionType);
  await flushPromises();
};

const failPlayback = async () => {
  player.emit({ type: 'failed' });
  await flushPromises();
};

const expectStreamingAt = positionSec =>
  expect(player).toMatchObject({ source: { url: STREAM_URL }, positionSec, isPlaying: true });

beforeEach(async () => {
  fixture = await createPlaybackFixture();
  ({ playback, player } = fixture);
});

test('a videoUrl with surrounding whitespace streams', async () => {
  const lesson = buildLessonDocument(1, { videoUrl: ` ${STREAM_URL}\n` });
  fixture = await createPlaybackFixture({ lessons: [lesson] });
  await fixture.playFrom(0);
  expect(fixture.player.source.url).toBe(STREAM_URL);
});

describe('a downloaded lesson', () => {
  let downloads;

  beforeEach(() => {
    ({ downloads } = fixture.account);
    jest.spyOn(downloads, 'resolveLocalUrl').mockResolvedValue(LOCAL_URL);
    jest.spyOn(downloads, 'reportDamagedFile').mockImplementation(() => {});
  });

  test('plays from its file while offline', async () => {
    await setConnectionType('none');
    await fixture.playFrom(100);
    expect(player).toMatchObject({ loadedUrls: [LOCAL_URL], isPlaying: true });
  });

  test('switches to its file on play when the download finished after it opened', async () => {
    downloads.resolveLocalUrl.mockResolvedValueOnce(undefined);
    await fixture.openLesson('lesson-1', { startSec: 100 });
    playback.play();
    await flushPromises();
    expect(player).toMatchObject({ source: { url: LOCAL_URL }, positionSec: 100, isPlaying: true });
  });

  test('streams when its file cannot be resolved', async () => {
    downloads.resolveLocalUrl.mockRestore();
    await downloadLessons(fixture.account);
    jest.spyOn(fixture.services.mediaFiles, 'getSize').mockRejectedValue(new Error('I/O error'));
    await fixture.playFrom(100);
    expectStreamingAt(100);
  });

  test('streams when its file fails to load', async () => {
    player.failingUrls.add(LOCAL_URL);
    await fixture.playFrom(100);
    expectStreamingAt(100);
  });

  test('streams when its file does not load within 10 s', async () => {
    player.hangingUrls.add(LOCAL_URL);
    await fixture.playFrom(100);
    await advanceSeconds(10);
    expectStreamingAt(100);
  });

  test('streams from the same position when its file fails during playback', async () => {
    await fixture.playFrom(100);
    await advanceSeconds(8);
    await failPlayback();
    expectStreamingAt(108);
  });

  test('streams from the same position when its file stalls', async () => {
    await fixture.playFrom(100);
    await advanceSeconds(8);
    player.isStalled = true;
    await advanceSeconds(15);
    expectStreamingAt(108);
  });

  test('has its failing file reported', async () => {
    await fixture.playFrom(100);
    await failPlayback();
    expect(downloads.reportDamagedFile).toHaveBeenCalledWith('lesson-1');
  });

  test('plays from its file again after the OS ended the paused source', async () => {
    await fixture.playFrom(100);
    playback.pause();
    await failPlayback();
    playback.play();
    await flushPromises();
    expect(player).toMatchObject({ source: { url: LOCAL_URL }, positionSec: 100, isPlaying: true });
  });

  test('shows the offline state when its file fails without a connection', async () => {
    await setConnectionType('none');
    await fixture.playFrom(100);
    await failPlayback();
    expect(fixture.getState()).toMatchObject({ status: 'offline', isPlaying: false });
  });

  test('keeps its file when the OS refuses to start playback', async () => {
    player.play = () => {};
    await fixture.playFrom(100);
    await advanceSeconds(20);
    expect(downloads.reportDamagedFile).not.toHaveBeenCalled();
    expect(fixture.getState()).toMatchObject({ status: 'ready', isPlaying: false });
  });
});

describe('a stream', () => {
  test('that stalls after a long pause reloads at the same position, with no error', async () => {
    const statuses = new Set();
    await fixture.playFrom(100);
    playback.pause();
    await advanceSeconds(600);
    playback.state.subscribe(({ status }) => statuses.add(status));
    player.isStalled = true;
    playback.play();
    await advanceSeconds(4);
    expectStreamingAt(100);
    expect(player.loadedUrls).toHaveLength(2);
    expect([...statuses]).toEqual(['ready', 'loading']);
  });

  test('that fails while paused shows no error and reloads on play', async () => {
    await fixture.playFrom(100);
    playback.pause();
    await failPlayback();
    expect(fixture.getState().status).toBe('ready');
    playback.play();
    await flushPromises();
    expect(player.loadedUrls).toHaveLength(2);
  });

  test('that fails while paused is unloaded, so that the lock screen cannot start it', async () => {
    await fixture.playFrom(100);
    playback.pause();
    await failPlayback();
    expect(player.source).toBeUndefined();
  });

  test('that failed before the OS reported the outage continues on reconnect', async () => {
    await fixture.playFrom(100);
    player.failingUrls.add(STREAM_URL);
    await failPlayback();
    await setConnectionType('none');
    player.failingUrls.clear();
    await setConnectionType('cellular');
    expectStreamingAt(100);
  });

  test('stays paused on reconnect when the headphones were disconnected during the outage', async () => {
    await fixture.playFrom(100);
    await setConnectionType('none');
    await failPlayback();
    player.emit({ type: 'outputDisconnected' });
    await setConnectionType('cellular');
    expect(fixture.getState()).toMatchObject({ status: 'ready', isPlaying: false });
  });

  test('that stalls while no JS timer runs reloads on a player event', async () => {
    await fixture.playFrom(100);
    jest.setSystemTime(Date.now() + 15_000);
    player.emit({ type: 'timeUpdate', positionSec: 100 });
    await flushPromises();
    expect(player.loadedUrls).toHaveLength(2);
  });

  test('that keeps failing shows an error after one reload', async () => {
    player.failingUrls.add(STREAM_URL);
    await fixture.playFrom(100);
    expect(player.loadedUrls).toHaveLength(2);
    expect(fixture.getState()).toMatchObject({ status: 'failed', isPlaying: false });
  });

  test('that failed loads again when its lesson is reopened', async () => {
    player.failingUrls.add(STREAM_URL);
    await fixture.playFrom(100);
    player.failingUrls.clear();
    await fixture.openLesson();
    expect(fixture.getState()).toMatchObject({ status: 'ready', positionSec: 100 });
  });

  test('that played between two failures reloads again', async () => {
    await fixture.playFrom(100);
    await failPlayback();
    await advanceSeconds(10);
    await failPlayback();
    expectStreamingAt(110);
  });

  test('is attempted on a retry even when the OS reports no connection', async () => {
    await setConnectionType('none');
    await fixture.playFrom(100);
    playback.play();
    await flushPromises();
    expectStreamingAt(100);
  });

  test.each([
    { outageSec: 60, isPlaying: true },
    { outageSec: 3600, isPlaying: false },
  ])(
    'reloads after $outageSec s offline, playing: $isPlaying',
    async ({ outageSec, isPlaying }) => {
      await fixture.playFrom(100);
      await setConnectionType('none');
      await failPlayback();
      await advanceSeconds(outageSec);
      await setConnectionType('cellular');
      expect(fixture.getState()).toMatchObject({ status: 'ready', positionSec: 100, isPlaying });
    }
  );
});
