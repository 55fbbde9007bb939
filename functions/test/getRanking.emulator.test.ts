import { getRanking } from '../src/getRanking';
import {
  buildParticipantDocuments,
  countDocumentReads,
  createTestFirestore,
  writeDocuments,
} from './testDatabase';

let firestore;

beforeEach(() => {
  firestore = createTestFirestore();
});
afterEach(() => firestore.terminate());

/** Participants p1 to p`count`, in descending score order unless `getFields` overrides it. */
const createRun = (count, getFields = _rank => ({})) => {
  const participants = Array.from({ length: count }, (_, index) =>
    buildParticipantDocuments({
      uid: `p${index + 1}`,
      activityScore: 500 - 5 * index,
      ...getFields(index + 1),
    })
  );
  return writeDocuments(firestore, Object.assign({}, ...participants));
};
const callRanking = (uid, data = { runId: 'run' }) =>
  getRanking(firestore, { auth: { uid }, data });
const getNames = async uid => (await callRanking(uid)).rows.map(row => row.displayName);
const listNames = (firstRank, lastRank) =>
  Array.from({ length: lastRank - firstRank + 1 }, (_, index) => `p${firstRank + index}`);

test('returns only the name, the score and isMe', async () => {
  await createRun(2);

  expect(await callRanking('p2')).toEqual({
    rows: [
      { displayName: 'p1', activityScore: 500, isMe: false },
      { displayName: 'p2', activityScore: 495, isMe: true },
    ],
  });
});

test('returns ten rows when the caller is among them', async () => {
  await createRun(15);

  expect(await getNames('p10')).toEqual(listNames(1, 10));
});

test('appends a caller outside the top 10', async () => {
  await createRun(15);

  expect(await getNames('p14')).toEqual([...listNames(1, 10), 'p14']);
});

test('gives a caller without a score or a profile a default row', async () => {
  await writeDocuments(firestore, { 'purchases/new': { runIdsByCourseId: { course: 'run' } } });

  expect(await callRanking('new')).toEqual({
    rows: [{ displayName: 'Participant', activityScore: 0, isMe: true }],
  });
});

test.each([[''], ['  '], [null], [7], ['p1@example.com']])(
  'replaces the display name %j with "Participant"',
  async displayName => {
    await createRun(2);
    await writeDocuments(firestore, { 'users/p1': { displayName } });

    expect(await getNames('p2')).toEqual(['Participant', 'p2']);
  }
);

describe('hidden and revoked participants', () => {
  test('fills the rows of hidden participants from below', async () => {
    await createRun(15, rank => ({ isHidden: rank <= 2 }));

    expect(await getNames('p5')).toEqual(listNames(3, 12));
  });

  test('skips more than a page of hidden participants', async () => {
    await createRun(25, rank => ({ isHidden: rank <= 20 }));

    expect(await getNames('p21')).toEqual(listNames(21, 25));
  });

  test('reads two more documents for each hidden participant above the tenth row', async () => {
    await createRun(25, rank => ({ isHidden: rank <= 8 }));

    expect(await countDocumentReads(() => callRanking('p25'))).toBe(33 + 2 * 8);
  });

  test('shows a hidden caller their own row at its rank', async () => {
    await createRun(3, rank => ({ isHidden: rank === 2 }));

    expect(await getNames('p2')).toEqual(['p1', 'p2', 'p3']);
  });

  test('omits a participant on the first call after they hide', async () => {
    await createRun(2);
    await callRanking('p2');

    await firestore.doc('users/p1').update({ hiddenFromRanking: true });

    expect(await getNames('p2')).toEqual(['p2']);
  });

  test('fills the row of a participant whose purchase is revoked', async () => {
    await createRun(12, rank => ({ isRevoked: rank === 1 }));

    expect(await getNames('p2')).toEqual(listNames(2, 11));
  });

  test('omits a participant who moved to another run', async () => {
    await createRun(2);
    await writeDocuments(firestore, { 'purchases/p1': { runIdsByCourseId: { course: 'next' } } });

    expect(await getNames('p2')).toEqual(['p2']);
  });
});

describe('ties', () => {
  test('orders equal scores identically for every caller', async () => {
    await createRun(14, () => ({ activityScore: 100 }));

    expect((await getNames('p1')).slice(0, 10)).toEqual((await getNames('p9')).slice(0, 10));
  });

  test('neither repeats nor skips a participant across pages', async () => {
    await createRun(13, rank => ({ activityScore: 100, isHidden: [7, 8, 9].includes(rank) }));

    expect((await getNames('p1')).sort()).toEqual(
      [...listNames(1, 6), ...listNames(10, 13)].sort()
    );
  });
});

describe('invalid requests', () => {
  beforeEach(() => createRun(2, rank => ({ isRevoked: rank === 2 })));

  test.each([
    [null],
    ['run'],
    [{}],
    [{ runId: '' }],
    [{ runId: 7 }],
    [{ runId: ['run'] }],
    [{ runId: 'run/scores/p1' }],
    [{ runId: '..' }],
    [{ runId: '__run__' }],
  ])('rejects the input %j with invalid-argument', async data => {
    await expect(callRanking('p1', data)).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  test('rejects an oversized runId with invalid-argument', async () => {
    await expect(callRanking('p1', { runId: 'r'.repeat(2000) })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test.each([
    ['another run', 'p1', 'other-run'],
    ['a course id as runId', 'p1', 'course'],
    ['a revoked purchase', 'p2', 'run'],
    ['a user without a purchase', 'visitor', 'run'],
  ])('rejects %s with permission-denied', async (_name, uid, runId) => {
    await expect(callRanking(uid, { runId })).rejects.toMatchObject({ code: 'permission-denied' });
  });
});
