import { buildLessonDocument } from '../../../test/builders';
import { flushPromises, relaunchAccount } from '../../../test/openTestAccount';
import { advanceSeconds, buildEpisode, createPlaybackFixture } from '../../../test/playbackFixture';

let fixture;
let playback;
let player;

const createFixture = async schoolOverrides => {
  fixture = await createPlaybackFixture(schoolOverrides);
  ({ playback, player } = fixture);
};

beforeEach(() => createFixture());

describe('opening a lesson', () => {
  test('loads it paused at the saved second, with lock-screen metadata', async () => {
    await fixture.writeWebsitePosition(754);
    await fixture.openLesson();
    expect(player).toMatchObject({
      positionSec: 754,
      isPlaying: false,
      source: { title: 'Lesson title 1', subtitle: 'Module title 1' },
    });
  });

  test('does not interrupt another lesson that is playing', async () => {
    await fixture.playFrom(0);
    await fixture.openLesson('lesson-2');
    expect(fixture.getState()).toMatchObject({ item: { id: 'lesson-1' }, isPlaying: true });
  });

  test('to play it saves the lesson that it replaces', async () => {
    await fixture.playFrom(100);
    await advanceSeconds(3);
    await fixture.playFrom(0, 'lesson-2');
    expect(fixture.getServerRow().positionSec).toBe(103);
  });

  test('without a video leaves the player alone', async () => {
    await createFixture({ lessons: [buildLessonDocument(1, { videoUrl: undefined })] });
    await fixture.playFrom(0);
    expect(fixture.getState().item).toBeUndefined();
  });
});

describe('leaving a lesson', () => {
  test('unloads it when it never played', async () => {
    await fixture.openLesson();
    playback.releaseLesson('lesson-1');
    expect(player.source).toBeUndefined();
  });

  test('keeps it playing', async () => {
    await fixture.playFrom(0);
    playback.releaseLesson('lesson-1');
    expect(player.isPlaying).toBe(true);
  });
});

test('the speed is remembered after a restart', async () => {
  await fixture.changeSettings({ playbackRate: 1.5 });
  player.rate = 1;
  await relaunchAccount(fixture.account);
  expect(player.rate).toBe(1.5);
});

describe('at the end of a lesson', () => {
  const playToEnd = async () => {
    await fixture.playFrom(898);
    await advanceSeconds(2);
  };

  test('the next one plays', async () => {
    await playToEnd();
    expect(player).toMatchObject({ source: { title: 'Lesson title 2' }, isPlaying: true });
  });

  test('playback stops when autoplay is off', async () => {
    await fixture.changeSettings({ autoplayNext: false });
    await playToEnd();
    expect(fixture.getState()).toMatchObject({ item: { id: 'lesson-1' }, status: 'ended' });
  });

  test('play starts it again from 0', async () => {
    await fixture.changeSettings({ autoplayNext: false });
    await playToEnd();
    playback.play();
    expect(player).toMatchObject({ positionSec: 0, isPlaying: true });
  });

  test('playback stops before a lesson without a video', async () => {
    const reading = buildLessonDocument(2, { videoUrl: undefined });
    await createFixture({ lessons: [buildLessonDocument(1), reading, buildLessonDocument(3)] });
    await playToEnd();
    expect(fixture.getState()).toMatchObject({ item: { id: 'lesson-1' }, status: 'ended' });
  });

  test('a sleep timer set to the end prevents autoplay', async () => {
    playback.sleepTimer.set('endOfItem');
    await playToEnd();
    expect(fixture.getState()).toMatchObject({ item: { id: 'lesson-1' }, status: 'ended' });
  });
});

describe('skipping to the next lesson', () => {
  const skipToNextLesson = async () => {
    playback.skipToNextLesson('lesson-1');
    await flushPromises();
  };

  test('continues playback there', async () => {
    await fixture.playFrom(100);
    await skipToNextLesson();
    expect(fixture.getState()).toMatchObject({ item: { id: 'lesson-2' }, isPlaying: true });
  });

  test('pauses when the next lesson has no video', async () => {
    const reading = buildLessonDocument(2, { videoUrl: undefined });
    await createFixture({ lessons: [buildLessonDocument(1), reading] });
    await fixture.playFrom(100);
    await skipToNextLesson();
    expect(player.isPlaying).toBe(false);
  });

  test('does not start a paused player', async () => {
    await fixture.openLesson();
    await skipToNextLesson();
    expect(player.isPlaying).toBe(false);
  });

  test('does not interrupt a podcast episode', async () => {
    playback.playEpisode(buildEpisode(1));
    await skipToNextLesson();
    expect(fixture.getState()).toMatchObject({ item: { id: 'episode-1' }, isPlaying: true });
  });
});

describe('playback stops', () => {
  test('when the headphones are disconnected while the source loads', async () => {
    player.hangingUrls.add(buildLessonDocument(1).videoUrl);
    await fixture.playFrom(0);
    player.emit({ type: 'outputDisconnected' });
    player.emit({ type: 'loaded', durationSec: 900 });
    expect(playback.isPlaying()).toBe(false);
  });

  test('when the account closes', async () => {
    await fixture.playFrom(0);
    fixture.account.lifecycle.dispose();
    expect(player).toMatchObject({ source: undefined, isPlaying: false });
  });

  test('when access to the lesson ends', async () => {
    await fixture.playFrom(0);
    fixture.services.school.purchases = [];
    await fixture.account.catalog.courses.refresh();
    expect(player).toMatchObject({ source: undefined, isPlaying: false });
  });
});

describe('a podcast episode', () => {
  const playEpisode = async (account = fixture.account) => {
    await account.podcast.progress.load();
    account.playback.playEpisode(buildEpisode(1));
    await flushPromises();
  };

  test('is marked as seen when it plays', async () => {
    await playEpisode();
    expect(fixture.account.podcast.progress.get('episode-1').seen).toBe(true);
  });

  test('resumes where it stopped after a restart', async () => {
    await playEpisode();
    await advanceSeconds(42);
    playback.pause();
    await playEpisode(await relaunchAccount(fixture.account));
    expect(player.positionSec).toBe(42);
  });

  test('writes no lesson progress', async () => {
    await playEpisode();
    await advanceSeconds(60);
    expect(fixture.account.stores.progress.getState().records.size).toBe(0);
  });
});
