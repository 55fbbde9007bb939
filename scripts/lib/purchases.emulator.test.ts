import { getDemoAdmin } from '../../dev/server/adminApp';
import { createTestProjectId } from '../../test/createTestProjectId';
import { grantPurchase, revokePurchase } from './purchases';

const PURCHASE = { email: 'user@example.com', courseId: 'mastery', runId: 'run-1' };
const SECOND_PURCHASE = { ...PURCHASE, courseId: 'nlp.v2', runId: 'run-2' };

let admin;

beforeEach(async () => {
  admin = getDemoAdmin(createTestProjectId());
  await admin.auth.createUser({ uid: 'user', email: PURCHASE.email, displayName: 'User' });
  await admin.firestore.doc('courses/mastery').set({ title: 'Mastery' });
  await admin.firestore.doc('courses/nlp.v2').set({ title: 'NLP' });
  await admin.firestore.doc('events/opening').set({ runId: 'run-1' });
});
afterEach(() => admin.firestore.terminate());

const readDocument = async documentPath => (await admin.firestore.doc(documentPath).get()).data();
const readRunIds = async () => (await readDocument('purchases/user'))?.runIdsByCourseId;

describe('grantPurchase', () => {
  test('adds a course beside the existing ones', async () => {
    await grantPurchase(admin, PURCHASE);
    await grantPurchase(admin, SECOND_PURCHASE);

    expect(await readRunIds()).toEqual({ mastery: 'run-1', 'nlp.v2': 'run-2' });
  });

  test('reports a repeated grant as unchanged', async () => {
    await grantPurchase(admin, PURCHASE);

    expect(await grantPurchase(admin, PURCHASE)).toMatch(/^Unchanged/);
  });

  test('finds the account regardless of letter case', async () => {
    await grantPurchase(admin, { ...PURCHASE, email: 'User@Example.com' });

    expect(await readRunIds()).toEqual({ mastery: 'run-1' });
  });

  test('moves a participant to another run', async () => {
    await grantPurchase(admin, PURCHASE);

    await grantPurchase(admin, { ...PURCHASE, runId: 'run-3' });

    expect(await readRunIds()).toEqual({ mastery: 'run-3' });
  });

  test('warns about a run without events', async () => {
    expect(await grantPurchase(admin, { ...PURCHASE, runId: 'rnu-1' })).toContain('no events');
  });

  test('creates a missing profile from the account', async () => {
    await grantPurchase(admin, PURCHASE);

    expect(await readDocument('users/user')).toEqual({
      email: PURCHASE.email,
      displayName: 'User',
      courseRunId: 'run-1',
      hiddenFromRanking: false,
    });
  });

  test('keeps the name and visibility of an existing profile', async () => {
    const profile = { displayName: 'Chosen name', hiddenFromRanking: true };
    await admin.firestore.doc('users/user').set(profile);

    await grantPurchase(admin, PURCHASE);

    expect(await readDocument('users/user')).toMatchObject(profile);
  });
});

describe('revokePurchase', () => {
  beforeEach(async () => {
    await grantPurchase(admin, PURCHASE);
    await grantPurchase(admin, SECOND_PURCHASE);
  });

  test('removes only the named course', async () => {
    await revokePurchase(admin, SECOND_PURCHASE);

    expect(await readRunIds()).toEqual({ mastery: 'run-1' });
  });

  test('reports a repeated revocation as unchanged', async () => {
    await revokePurchase(admin, PURCHASE);

    expect(await revokePurchase(admin, PURCHASE)).toMatch(/^Unchanged/);
  });

  test('keeps the purchase when the run differs', async () => {
    await expect(revokePurchase(admin, { ...PURCHASE, runId: 'run-9' })).rejects.toThrow('"run-1"');

    expect(await readRunIds()).toHaveProperty('mastery');
  });
});

describe.each([
  ['grantPurchase', grantPurchase],
  ['revokePurchase', revokePurchase],
])('%s with invalid input', (_name, changePurchase) => {
  test.each([
    [{ email: 'nobody@example.com' }, 'No account has the e-mail address "nobody@example.com"'],
    [{ email: 'user' }, 'No account has the e-mail address "user"'],
    [{ courseId: 'mastrey' }, 'No course has the id "mastrey"'],
    [{ courseId: 'a/b' }, 'Invalid --course "a/b"'],
    [{ runId: 'a/b' }, 'Invalid --run "a/b"'],
  ])('rejects %j', async (fields, expectedMessage) => {
    await expect(changePurchase(admin, { ...PURCHASE, ...fields })).rejects.toThrow(
      expectedMessage
    );
  });
});
