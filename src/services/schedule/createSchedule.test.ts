import { buildCourseDocument } from '../../../test/builders';
import { buildEvent, buildPrompt, parseLocalTime } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const FIRST_PURCHASE = { id: 'course-1', title: 'Coaching Basics', runId: 'run-1' };
const SECOND_PURCHASE = { id: 'course-2', title: 'NLP', runId: 'run-2' };

const openAccountWithRuns = (purchases = [FIRST_PURCHASE, SECOND_PURCHASE]) =>
  openTestAccount(
    createTestServices({
      purchases,
      courses: [buildCourseDocument(), buildCourseDocument({ id: 'course-2' })],
      events: [
        buildEvent(),
        buildEvent({ id: 'event-2', runId: 'run-2', start: '2027-01-14 10:00' }),
      ],
    })
  );

const listEventIds = async ({ schedule }) => {
  await flushPromises();
  return schedule.events.getItems().map(({ id }) => id);
};

describe('events', () => {
  test('of all runs are merged by start', async () => {
    expect(await listEventIds(await openAccountWithRuns())).toEqual(['event-2', 'event-1']);
  });

  test('of a new purchase appear', async () => {
    const account = await openAccountWithRuns([FIRST_PURCHASE]);

    account.services.school.purchases = [FIRST_PURCHASE, SECOND_PURCHASE];
    await account.catalog.courses.refresh();

    expect(await listEventIds(account)).toEqual(['event-2', 'event-1']);
  });

  test('of a run whose access ended are removed from the cache', async () => {
    const account = await openAccountWithRuns();
    account.services.school.purchases = [FIRST_PURCHASE];
    await account.catalog.courses.refresh();
    await flushPromises();
    account.services.network.setConnectionType('none');

    expect(await listEventIds(await relaunchAccount(account))).toEqual(['event-1']);
  });

  test('that the school deletes disappear', async () => {
    const account = await openAccountWithRuns();

    account.services.content.publishEvents([]);

    expect(await listEventIds(account)).toEqual([]);
  });

  test('that moved while the app was closed keep their previous start', async () => {
    const account = await openAccountWithRuns([FIRST_PURCHASE]);
    account.services.school.events = [buildEvent({ start: '2027-01-15 17:00' })];

    const { schedule } = await relaunchAccount(account);

    expect(schedule.events.getItems()[0].previousStartsAt).toBe(parseLocalTime('2027-01-15 15:00'));
  });
});

describe('answers', () => {
  const prompt = buildPrompt('morning');

  test('are stored with the text of their question', async () => {
    const account = await openTestAccount();
    await account.schedule.changeAnswer(prompt, { choice: 'Calm' });
    await account.schedule.changeAnswer(prompt, { text: 'After a walk' });

    const { promptAnswers } = (await relaunchAccount(account)).stores;
    await promptAnswers.load();

    expect(promptAnswers.get(prompt.id)).toEqual({
      promptId: prompt.id,
      question: prompt.text,
      choice: 'Calm',
      text: 'After a walk',
      answeredAt: Date.now(),
    });
  });

  test('keep their time when they are edited', async () => {
    const { schedule, stores } = await openTestAccount();
    await schedule.changeAnswer(prompt, { choice: 'Calm' });
    jest.setSystemTime(parseLocalTime('2027-01-18 10:00'));

    await schedule.changeAnswer(prompt, { choice: 'Curious' });

    expect(stores.promptAnswers.get(prompt.id).answeredAt).toBe(parseLocalTime('2027-01-13 10:00'));
  });

  test('are deleted when only white space remains', async () => {
    const { schedule, stores } = await openTestAccount();
    await schedule.changeAnswer(prompt, { text: 'Draft' });

    await schedule.changeAnswer(prompt, { text: ' \n' });

    expect(stores.promptAnswers.get(prompt.id)).toBeUndefined();
  });
});
