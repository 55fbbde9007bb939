import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { setUpRulesEnvironment } from './rulesEnvironment';

const { getFirestoreAs, testAccess, writeAsServer } = setUpRulesEnvironment();

const RUN_MEMBERS = ['member', 'classmate'];
const COURSE_PURCHASERS = [...RUN_MEMBERS, 'otherRunMember'];
const ALL_PURCHASERS = [...COURSE_PURCHASERS, 'otherCoursePurchaser'];

// `constraints` are those of the app's query; a collection without them cannot be listed.
const CONTENT_COLLECTIONS = [
  { name: 'courses', id: 'course-a', data: { title: 'Course' }, readers: COURSE_PURCHASERS },
  {
    name: 'modules',
    data: { courseId: 'course-a' },
    readers: COURSE_PURCHASERS,
    constraints: [where('courseId', '==', 'course-a')],
  },
  {
    name: 'lessons',
    data: { courseId: 'course-a' },
    readers: COURSE_PURCHASERS,
    constraints: [where('courseId', '==', 'course-a')],
  },
  {
    name: 'events',
    data: { runId: 'run-a' },
    readers: RUN_MEMBERS,
    constraints: [where('runId', '==', 'run-a')],
  },
  {
    name: 'prompts',
    data: { date: '2027-03-01' },
    readers: ALL_PURCHASERS,
    constraints: [where('date', '>=', '2027-02-20'), where('date', '<=', '2027-03-30')],
  },
  { name: 'methodPhases', data: { order: 1 }, readers: ALL_PURCHASERS, constraints: [] },
  {
    name: 'podcastEpisodes',
    data: { publishedAt: new Date() },
    readers: ALL_PURCHASERS,
    constraints: [orderBy('publishedAt', 'desc'), limit(5)],
  },
  { name: 'rankings', id: 'run-a', data: { updatedAt: new Date() }, readers: RUN_MEMBERS },
];

describe.each(CONTENT_COLLECTIONS)('$name', ({ name, id = 'id', data, readers, constraints }) => {
  const documentPath = `${name}/${id}`;

  describe('an existing document', () => {
    beforeEach(() => writeAsServer({ [documentPath]: data }));

    testAccess('get', readers, firestore => getDocFromServer(doc(firestore, documentPath)));
    testAccess('list', constraints ? readers : [], firestore =>
      getDocsFromServer(query(collection(firestore, name), ...(constraints ?? [])))
    );
    testAccess('update', [], firestore =>
      updateDoc(doc(firestore, documentPath), { title: 'New' })
    );
    testAccess('delete', [], firestore => deleteDoc(doc(firestore, documentPath)));

    test('denies get after the purchase is revoked', async () => {
      await writeAsServer({ 'purchases/member': { runIdsByCourseId: {} } });

      await assertFails(getDocFromServer(doc(getFirestoreAs('member'), documentPath)));
    });
  });

  testAccess('create', [], firestore => setDoc(doc(firestore, documentPath), data));
});

test.each(['modules', 'lessons', 'events'])('denies listing %s without a filter', async name => {
  await assertFails(getDocsFromServer(collection(getFirestoreAs('member'), name)));
});

test('denies a query that includes a course without a purchase', async () => {
  const lessons = collection(getFirestoreAs('member'), 'lessons');

  await assertFails(
    getDocsFromServer(query(lessons, where('courseId', 'in', ['course-a', 'course-b'])))
  );
});

testAccess('get rankings/{runId} before the first score', RUN_MEMBERS, firestore =>
  getDocFromServer(doc(firestore, 'rankings/run-a'))
);
