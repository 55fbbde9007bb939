import { warn } from 'firebase-functions/logger';
import { updateActivityScore } from '../src/updateActivityScore';
import { buildProgressEvent, createTestFirestore, writeDocuments } from './testDatabase';

jest.mock('firebase-functions/logger');

const EVENTS = [
  buildProgressEvent({ updatedAt: '2027-03-01T10:00:00Z' }),
  buildProgressEvent({ updatedAt: '2027-03-02T10:00:00Z', completed: true }),
  buildProgressEvent({ updatedAt: '2027-03-02T11:00:00Z', completed: true, lessonId: 'lesson-2' }),
];
const EXPECTED_SCORE = {
  activityScore: 50,
  completedLessonIds: ['lesson-1', 'lesson-2'],
  activeDates: ['2027-03-01', '2027-03-02'],
};

let firestore;

beforeEach(async () => {
  jest.clearAllMocks();
  firestore = createTestFirestore();
  await writeDocuments(firestore, {
    'courses/course': { timeZone: 'Europe/Warsaw' },
    'courses/second-course': { timeZone: 'Europe/Warsaw' },
    'lessons/lesson-1': { courseId: 'course' },
    'lessons/lesson-2': { courseId: 'course' },
    'lessons/second-course-lesson': { courseId: 'second-course' },
    'purchases/user': { runIdsByCourseId: { course: 'run', 'second-course': 'second-run' } },
  });
});
afterEach(() => firestore.terminate());

const handleEvents = async events => {
  for (const event of events) await updateActivityScore(firestore, event);
};
const readDocument = async documentPath => (await firestore.doc(documentPath).get()).data();
const readScore = (runId = 'run') => readDocument(`rankings/${runId}/scores/user`);

describe('delivery', () => {
  test.each([
    ['ordered', EVENTS],
    ['repeated', [...EVENTS, ...EVENTS]],
    ['reordered', [...EVENTS].reverse()],
  ])('scores %s events', async (_name, events) => {
    await handleEvents(events);

    expect(await readScore()).toEqual(EXPECTED_SCORE);
  });

  test('scores concurrent events', async () => {
    await Promise.all(EVENTS.map(event => updateActivityScore(firestore, event)));

    expect(await readScore()).toEqual(EXPECTED_SCORE);
  });
});

test("scores a lesson only in its course's run", async () => {
  await handleEvents([buildProgressEvent({ lessonId: 'second-course-lesson' })]);

  expect(await readScore('second-run')).toMatchObject({ activityScore: 5 });
  expect(await readScore('run')).toBeUndefined();
});

test("dates a row in the course's time zone", async () => {
  await handleEvents([buildProgressEvent({ updatedAt: '2027-03-01T23:30:00Z' })]);

  expect(await readScore()).toMatchObject({ activeDates: ['2027-03-02'] });
});

test('dates a row in UTC when the time zone is invalid', async () => {
  await writeDocuments(firestore, { 'courses/course': { timeZone: 'Warsaw' } });

  await handleEvents([buildProgressEvent({ updatedAt: '2027-03-01T23:30:00Z' })]);

  expect(await readScore()).toMatchObject({ activeDates: ['2027-03-01'] });
});

describe('rankings/{runId}', () => {
  const STORED_RANKING = { updatedAt: 'before' };

  beforeEach(async () => {
    await handleEvents([buildProgressEvent()]);
    await writeDocuments(firestore, { 'rankings/run': STORED_RANKING });
  });

  test('is touched when the score changes', async () => {
    await handleEvents([buildProgressEvent({ completed: true })]);

    expect((await readDocument('rankings/run')).updatedAt.toMillis()).toBeGreaterThan(0);
  });

  test('is not touched when the score is unchanged', async () => {
    await handleEvents([buildProgressEvent({ updatedAt: '2027-03-01T10:00:30Z' })]);

    expect(await readDocument('rankings/run')).toEqual(STORED_RANKING);
  });
});

describe('events that cannot be scored', () => {
  test.each([
    ['lesson', 'lessons/lesson-1'],
    ['user', 'purchases/user'],
  ])('ignores an event for a deleted %s', async (_name, documentPath) => {
    await firestore.doc(documentPath).delete();

    await handleEvents([buildProgressEvent()]);

    expect(await readScore()).toBeUndefined();
  });

  test('ignores an event after the purchase is revoked', async () => {
    await writeDocuments(firestore, { 'purchases/user': { runIdsByCourseId: {} } });

    await handleEvents([buildProgressEvent()]);

    expect(await readScore()).toBeUndefined();
  });

  test('keeps the score when a row is deleted', async () => {
    await handleEvents([...EVENTS, { ...buildProgressEvent(), row: undefined }]);

    expect(await readScore()).toEqual(EXPECTED_SCORE);
  });

  test('logs the path of a malformed row', async () => {
    await handleEvents([{ ...buildProgressEvent(), row: { completed: true, updatedAt: 'today' } }]);

    expect(warn).toHaveBeenCalledWith(expect.stringContaining('users/user/progress/lesson-1'));
  });
});
