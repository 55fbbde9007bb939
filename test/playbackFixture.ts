import { createTestServices } from './createTestServices';
import { flushPromises, openTestAccount } from './openTestAccount';

export const advanceSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

export const buildEpisode = (number: number, overrides = {}) => ({
  id: `episode-${number}`,
  title: `Episode title ${number}`,
  publishedAt: new Date(2027, 0, number, 7).getTime(),
  audioUrl: `https://media.example/episode-${number}.mp3`,
  ...overrides,
});

/** An open account with shorthands for playback. The lesson is `lesson-1` unless one is named. */
export const createPlaybackFixture = async (schoolOverrides = {}) => {
  const services = createTestServices(schoolOverrides);
  const account = await openTestAccount(services);
  const { playback, stores, uid } = account;

  const openLesson = async (lessonId = 'lesson-1', options = {}) => {
    playback.openLesson(lessonId, options);
    await flushPromises();
  };

  return {
    account,
    services,
    playback,
    player: services.player,
    openLesson,
    playFrom: (startSec, lessonId = 'lesson-1') =>
      openLesson(lessonId, { startSec, shouldPlay: true }),
    getState: playback.state.getState,
    getLocalRow: () => stores.progress.get('lesson-1'),
    getServerRow: () => services.progressServer.getRows(uid).get('lesson-1'),
    writeWebsitePosition: async (positionSec, updatedAt = Date.now()) => {
      const row = { positionSec, completed: false, updatedAt };
      services.progressServer.writeRow(uid, 'lesson-1', row);
      await flushPromises();
    },
    changeSettings: change => stores.settings.update(settings => ({ ...settings, ...change })),
  };
};
