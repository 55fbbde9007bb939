import { buildCourseDocument, buildLessonDocument } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const HOUR_MS = 60 * 60_000;

const listLessonIds = ({ catalog }) =>
  catalog.courses.getItems()[0].modules.flatMap(module => module.lessons.map(({ id }) => id));

it('lists lessons in their set order', async () => {
  const lessons = [10, 2, 1].map(order => buildLessonDocument(order));

  const account = await openTestAccount(createTestServices({ lessons }));

  expect(listLessonIds(account)).toEqual(['lesson-1', 'lesson-2', 'lesson-10']);
});

it('continues from the last lesson of a module to the next module', async () => {
  const { catalog } = await openTestAccount();

  expect(catalog.findLesson('lesson-2').nextLesson.id).toBe('lesson-3');
});

it('has the lesson text after an offline launch', async () => {
  const previous = await openTestAccount();
  previous.services.network.setConnectionType('none');

  const { catalog } = await relaunchAccount(previous);

  expect(await catalog.lessonBodies.load('lesson-1')).toBe('Text of lesson 1.');
});

it('keeps the cached course when purchases fails', async () => {
  const previous = await openTestAccount();
  previous.services.content.fetchPurchases.mockRejectedValue(new Error('internal'));

  const account = await relaunchAccount(previous);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listLessonIds(account)).toHaveLength(3);
});

it('does not report "no training" when the only course document is malformed', async () => {
  const { catalog } = await openTestAccount(createTestServices({ courses: [] }));

  expect(catalog.courses.getItems()).toBeUndefined();
});

it('shows a new course although the disk is full', async () => {
  const services = createTestServices();
  services.storage.faults.isDiskFull = true;

  const { catalog } = await openTestAccount(services);

  expect(await catalog.lessonBodies.load('lesson-1')).toBe('Text of lesson 1.');
});

it('deletes the stored lessons when access ends', async () => {
  const { catalog, services } = await openTestAccount();
  services.school.purchases = [];

  await catalog.courses.refresh();
  await flushPromises();

  const entries = await services.storage.multiGet(await services.storage.getAllKeys());
  expect(JSON.stringify(entries)).not.toMatch(/Text of lesson|Lesson title/);
});

describe('fetching lessons again', () => {
  it.each([
    { situation: 'unchanged after 23 h', ageHours: 23, contentVersion: 1, expectedCount: 1 },
    { situation: 'unchanged after 24 h', ageHours: 24, contentVersion: 1, expectedCount: 2 },
    { situation: 'with a new contentVersion', ageHours: 1, contentVersion: 2, expectedCount: 2 },
  ])(
    '$situation makes $expectedCount fetches',
    async ({ ageHours, contentVersion, expectedCount }) => {
      const previous = await openTestAccount();
      previous.services.school.courses = [buildCourseDocument({ contentVersion })];
      jest.setSystemTime(Date.now() + ageHours * HOUR_MS);

      await relaunchAccount(previous);

      expect(previous.services.content.fetchLessons).toHaveBeenCalledTimes(expectedCount);
    }
  );

  it('happens on pull to refresh', async () => {
    const account = await openTestAccount();
    account.services.school.lessons = [buildLessonDocument(1)];

    await account.catalog.refreshLessons();

    expect(listLessonIds(account)).toEqual(['lesson-1']);
  });
});
