import { advanceSeconds, createPlaybackFixture } from '../../../test/playbackFixture';

let fixture;
let playback;
let player;

beforeEach(async () => {
  fixture = await createPlaybackFixture();
  ({ playback, player } = fixture);
});

describe('the sleep timer', () => {
  test('pauses after real time, at any speed and across lessons', async () => {
    await fixture.changeSettings({ playbackRate: 2 });
    await fixture.playFrom(800);
    playback.sleepTimer.set(5);
    await advanceSeconds(400);
    expect(player).toMatchObject({ positionSec: 500, isPlaying: false });
  });

  test('turns off when playback ends before it', async () => {
    await fixture.changeSettings({ autoplayNext: false });
    await fixture.playFrom(800);
    playback.sleepTimer.set(5);
    await advanceSeconds(110);
    expect(playback.sleepTimer.state.getState().setting).toBe('off');
  });

  test('does not count a pause', async () => {
    await fixture.openLesson();
    playback.sleepTimer.set(5);
    await advanceSeconds(60);
    expect(playback.sleepTimer.state.getState().remainingSec).toBe(300);
  });
});
