import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { DEMO_PASSWORD, DEMO_PROJECT_ID, LOOPBACK_HOST, PORTS } from '../dev/environment';
import { getDemoAdmin } from '../dev/server/adminApp';

// These tests call the built functions by their deployed names. Functions run only in the demo
// project, so every id is unique. functions/test covers the handlers in detail.

// The emulator starts a process for a function's first call.
jest.setTimeout(90_000);

const admin = getDemoAdmin();
let app;
let id;

beforeEach(() => {
  id = randomUUID();
  app = initializeApp({ projectId: DEMO_PROJECT_ID, apiKey: 'demo' }, id);
  const authUrl = `http://${LOOPBACK_HOST}:${PORTS.auth}`;
  connectAuthEmulator(getAuth(app), authUrl, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(app), LOOPBACK_HOST, PORTS.functions);
});
afterEach(() => deleteApp(app));
afterAll(() => admin.firestore.terminate());

const callFunction = async (name, input) =>
  (await httpsCallable(getFunctions(app), name)(input)).data;

/** Uses `id` as the uid and as the id of the course, the run and the lesson. */
const signInAsParticipant = async () => {
  const email = `${id}@example.com`;
  await admin.auth.createUser({ uid: id, email, password: DEMO_PASSWORD });
  await admin.firestore.doc(`courses/${id}`).set({ title: 'Course', timeZone: 'Europe/Warsaw' });
  await admin.firestore.doc(`lessons/${id}`).set({ courseId: id });
  await admin.firestore.doc(`purchases/${id}`).set({ runIdsByCourseId: { [id]: id } });
  await signInWithEmailAndPassword(getAuth(app), email, DEMO_PASSWORD);
};

const waitForDocument = documentPath =>
  new Promise((resolve, reject) => {
    const unsubscribe = admin.firestore.doc(documentPath).onSnapshot(snapshot => {
      if (!snapshot.exists) return;
      unsubscribe();
      resolve(snapshot);
    }, reject);
  });

test.each(['purchases', 'ranking'])('%s rejects a missing sign-in', async name => {
  await expect(callFunction(name, { runId: id })).rejects.toMatchObject({
    code: 'functions/unauthenticated',
  });
});

test("purchases returns the caller's courses", async () => {
  await signInAsParticipant();

  expect(await callFunction('purchases')).toEqual({
    courses: [{ id, title: 'Course', runId: id }],
  });
});

test.each([
  ['a/b', 'functions/invalid-argument'],
  ['other-run', 'functions/permission-denied'],
])('ranking rejects the runId %s with %s', async (runId, code) => {
  await signInAsParticipant();

  await expect(callFunction('ranking', { runId })).rejects.toMatchObject({ code });
});

test('activity scores a progress write for ranking', async () => {
  await signInAsParticipant();

  const row = { positionSec: 810, completed: true, updatedAt: new Date() };
  await admin.firestore.doc(`users/${id}/progress/${id}`).set(row);
  await waitForDocument(`rankings/${id}`);

  expect(await callFunction('ranking', { runId: id })).toEqual({
    rows: [{ displayName: 'Participant', activityScore: 25, isMe: true }],
  });
});
