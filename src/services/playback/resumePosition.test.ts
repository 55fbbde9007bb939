import { buildLessonDocument } from '../../../test/builders';
import { flushPromises, relaunchAccount } from '../../../test/openTestAccount';
import { advanceSeconds, createPlaybackFixture } from '../../../test/playbackFixture';

const HOUR_MS = 60 * 60_000;

let fixture;
let playback;
let player;

beforeEach(async () => {
  fixture = await createPlaybackFixture();
  ({ playback, player } = fixture);
});

describe('a reopened lesson', () => {
  test('starts 5 s earlier after 25 h', async () => {
    await fixture.writeWebsitePosition(754, Date.now() - 25 * HOUR_MS);
    await fixture.openLesson();
    playback.play();
    expect(player.positionSec).toBe(749);
  });

  test('starts 5 s earlier when it stayed paused in the player for 25 h', async () => {
    await fixture.writeWebsitePosition(754);
    await fixture.openLesson();
    jest.setSystemTime(Date.now() + 25 * HOUR_MS);
    playback.play();
    expect(player.positionSec).toBe(749);
  });

  test('starts at 0 when it was paused in its last 5 s', async () => {
    await fixture.playFrom(895);
    await advanceSeconds(2);
    playback.pause();
    await fixture.openLesson();
    expect(player.positionSec).toBe(0);
  });

  test('finds the same second after an app kill', async () => {
    await fixture.playFrom(744);
    await advanceSeconds(10);
    (await relaunchAccount(fixture.account)).playback.openLesson('lesson-1');
    await flushPromises();
    expect(player.positionSec).toBe(754);
  });

  test.each([
    { measuredSec: 600, savedSec: 600, expectedSec: 0 },
    { measuredSec: 900, savedSec: 5000, expectedSec: 0 },
    { measuredSec: 1500, savedSec: 1002, expectedSec: 1002 },
    { measuredSec: 1500, savedSec: 1497, expectedSec: 0 },
  ])(
    'published as 900 s, measured as $measuredSec s and saved at $savedSec s starts at $expectedSec s',
    async ({ measuredSec, savedSec, expectedSec }) => {
      player.durationSec = measuredSec;
      await fixture.writeWebsitePosition(savedSec);
      await fixture.openLesson();
      expect(player.positionSec).toBe(expectedSec);
    }
  );
});

describe('a position from the website', () => {
  test('moves a paused player', async () => {
    await fixture.playFrom(98);
    await advanceSeconds(2);
    playback.pause();
    await advanceSeconds(1);
    await fixture.writeWebsitePosition(700);
    playback.play();
    expect(player).toMatchObject({ positionSec: 700, isPlaying: true });
  });

  test('does not move a playing player', async () => {
    await fixture.playFrom(100);
    await fixture.writeWebsitePosition(700);
    expect(player.positionSec).toBe(100);
  });

  test('applies past the published duration when the video is longer', async () => {
    player.durationSec = 1500;
    await fixture.openLesson();
    await fixture.writeWebsitePosition(1002);
    expect(player.positionSec).toBe(1002);
  });

  test('applies past the published duration while the video loads', async () => {
    player.hangingUrls.add(buildLessonDocument(1).videoUrl);
    await fixture.writeWebsitePosition(300);
    await fixture.openLesson();
    await fixture.writeWebsitePosition(1002);
    player.emit({ type: 'loaded', durationSec: 1500 });
    expect(fixture.getState().positionSec).toBe(1002);
  });
});
