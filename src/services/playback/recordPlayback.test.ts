import { flushPromises } from '../../../test/openTestAccount';
import { advanceSeconds, buildEpisode, createPlaybackFixture } from '../../../test/playbackFixture';

let fixture;
let playback;
let player;

beforeEach(async () => {
  fixture = await createPlaybackFixture();
  ({ playback, player } = fixture);
});

describe('the position', () => {
  test('is saved every 5 s', async () => {
    await fixture.playFrom(100);
    await advanceSeconds(14);
    expect(fixture.getLocalRow()).toMatchObject({ positionSec: 110, dirty: true });
  });

  test('is uploaded every 30 s', async () => {
    await fixture.playFrom(100);
    await advanceSeconds(59);
    expect(fixture.getServerRow().positionSec).toBe(130);
  });

  test.each([
    ['a pause', () => playback.pause()],
    ['a lock-screen pause', () => player.pause()],
    ['the move to the background', () => fixture.services.appState.setActivity('background')],
    ['closing the player', () => playback.stop()],
  ])('is uploaded at once on %s', async (_name, interrupt) => {
    await fixture.playFrom(100);
    await advanceSeconds(3);
    interrupt();
    await flushPromises();
    expect(fixture.getServerRow().positionSec).toBe(103);
  });

  test('is saved at once on a seek', async () => {
    await fixture.playFrom(100);
    playback.seek(400);
    expect(fixture.getLocalRow().positionSec).toBe(400);
  });

  test('reaches a second device after a rewind', async () => {
    await fixture.playFrom(700);
    await advanceSeconds(10);
    playback.pause();
    playback.seek(300);
    await flushPromises();
    expect(fixture.getServerRow().positionSec).toBe(300);
  });

  test('is saved from player events while no JS timer runs', async () => {
    await fixture.playFrom(100);
    jest.setSystemTime(Date.now() + 6_000);
    player.emit({ type: 'timeUpdate', positionSec: 106 });
    expect(fixture.getLocalRow().positionSec).toBe(106);
  });

  test('stays when the player reports 0 while loading', async () => {
    await fixture.writeWebsitePosition(754);
    player.hangingUrls.add('https://media.example/lesson-1.mp4');
    await fixture.openLesson('lesson-1', { shouldPlay: true });
    player.emit({ type: 'timeUpdate', positionSec: 0 });
    playback.pause();
    expect(fixture.getLocalRow()).toMatchObject({ positionSec: 754, dirty: false });
  });
});

test.each([
  ['at its resume position', {}],
  ['at the time of a note', { startSec: 60 }],
])('opening a lesson %s does not change updatedAt', async (_name, options) => {
  const updatedAt = Date.now() - 25 * 60 * 60_000;
  await fixture.writeWebsitePosition(754, updatedAt);
  await fixture.openLesson('lesson-1', options);
  await advanceSeconds(60);
  fixture.services.appState.setActivity('background');
  playback.releaseLesson('lesson-1');
  expect(fixture.getLocalRow()).toMatchObject({ positionSec: 754, updatedAt });
});

describe('completion', () => {
  test('is uploaded at 90 %', async () => {
    await fixture.playFrom(800);
    await advanceSeconds(10);
    expect(fixture.getServerRow()).toMatchObject({ completed: true, positionSec: 810 });
  });

  test('does not come before 90 %', async () => {
    await fixture.playFrom(800);
    await advanceSeconds(9.5);
    expect(fixture.getLocalRow().completed).toBe(false);
  });

  test('plays one haptic', async () => {
    await fixture.playFrom(800);
    await advanceSeconds(30);
    expect(fixture.services.haptics.played).toEqual(['success']);
  });

  test.each([
    ['a seek', () => playback.seek(850)],
    ['a lock-screen seek', () => player.seek(850)],
  ])('waits for 5 s of playback after %s', async (_name, seek) => {
    await fixture.playFrom(0);
    await advanceSeconds(20);
    seek();
    await advanceSeconds(4.5);
    expect(fixture.getLocalRow().completed).toBe(false);
    await advanceSeconds(1);
    expect(fixture.getLocalRow().completed).toBe(true);
  });

  test('does not follow from scrubbing to the end', async () => {
    await fixture.playFrom(0);
    await advanceSeconds(20);
    playback.seek(900);
    await advanceSeconds(2);
    expect(fixture.getLocalRow()).toMatchObject({ positionSec: 900, completed: false });
  });
});

describe('study time', () => {
  const spyOnReports = () => jest.spyOn(fixture.account.studyTracker, 'reportPlayback');

  test('is reported on each time update of a playing lesson', async () => {
    await fixture.playFrom(0);
    const reportPlayback = spyOnReports();
    await advanceSeconds(1);
    expect(reportPlayback.mock.calls).toEqual([[true], [true]]);
  });

  test.each([
    ['a pause', () => playback.pause()],
    ['buffering', () => player.emit({ type: 'buffering' })],
  ])('ends on %s', async (_name, interrupt) => {
    await fixture.playFrom(0);
    const reportPlayback = spyOnReports();
    interrupt();
    expect(reportPlayback).toHaveBeenLastCalledWith(false);
  });

  test('is not reported for the podcast', async () => {
    const reportPlayback = spyOnReports();
    playback.playEpisode(buildEpisode(1));
    await advanceSeconds(10);
    expect(reportPlayback).not.toHaveBeenCalled();
  });
});
