import { getPurchases } from '../src/getPurchases';
import { createTestFirestore, writeDocuments } from './testDatabase';

let firestore;

beforeEach(async () => {
  firestore = createTestFirestore();
  await writeDocuments(firestore, {
    'courses/mastery': { title: 'Mastery' },
    'courses/nlp': { title: 'NLP' },
    'courses/untitled': {},
    'purchases/other': { runIdsByCourseId: { nlp: 'run-9' } },
  });
});
afterEach(() => firestore.terminate());

const getCourses = async runIdsByCourseId => {
  await writeDocuments(firestore, { 'purchases/user': { runIdsByCourseId } });
  return (await getPurchases(firestore, { auth: { uid: 'user' } })).courses;
};

test('returns the id, title and run of each purchased course', async () => {
  expect(await getCourses({ nlp: 'run-2', mastery: 'run-1' })).toEqual([
    { id: 'mastery', title: 'Mastery', runId: 'run-1' },
    { id: 'nlp', title: 'NLP', runId: 'run-2' },
  ]);
});

test('returns an empty list without a purchases document', async () => {
  expect(await getPurchases(firestore, { auth: { uid: 'user' } })).toEqual({ courses: [] });
});

test('ignores a uid in the request data', async () => {
  const request = { auth: { uid: 'user' }, data: { uid: 'other' } };

  expect(await getPurchases(firestore, request)).toEqual({ courses: [] });
});

test.each([[{}], [null], ['mastery'], [['mastery']]])(
  'returns an empty list when runIdsByCourseId is %j',
  async runIdsByCourseId => {
    expect(await getCourses(runIdsByCourseId)).toEqual([]);
  }
);

test.each([
  ['a course without a document', { deleted: 'run-3' }],
  ['a malformed course id', { 'a/b': 'run-3' }],
  ['a malformed run id', { nlp: 7 }],
])('skips %s', async (_name, entry) => {
  const courses = await getCourses({ ...entry, mastery: 'run-1' });

  expect(courses.map(course => course.id)).toEqual(['mastery']);
});

test('keeps a course whose title is missing', async () => {
  expect(await getCourses({ untitled: 'run-1' })).toEqual([
    { id: 'untitled', title: 'Training', runId: 'run-1' },
  ]);
});
