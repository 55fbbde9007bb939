import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import { connectToEmulators } from '../../../dev/connectToEmulators';
import { getDemoAdmin } from '../../../dev/server/adminApp';
import { buildLessonDocument } from '../../../test/builders';
import { uploadProgressRow } from '../progress/uploadProgressRow';
import { createBackendServices } from './createBackendServices';

const DAY_MS = 24 * 60 * 60_000;
const admin = getDemoAdmin();
let clients;
let backend;
let id;

const writeLesson = (lessonId, overrides = {}) =>
  admin.firestore
    .doc(`lessons/${lessonId}`)
    .set(buildLessonDocument(1, { id: lessonId, courseId: id, ...overrides }));

const uploadRow = row => uploadProgressRow(backend.progress, id, id, { completed: false, ...row });

// One id serves as the uid and as the id of the user's course, run and lesson.
beforeEach(async () => {
  id = randomUUID();
  const credentials = { email: `${id}@example.com`, password: 'test-password' };
  await admin.auth.createUser({ uid: id, ...credentials });
  await admin.firestore.doc(`purchases/${id}`).set({ runIdsByCourseId: { [id]: id } });
  await writeLesson(id);
  clients = connectToEmulators(inMemoryPersistence);
  backend = createBackendServices(clients);
  await backend.auth.signIn(credentials.email, credentials.password);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await deleteApp(clients.auth.app);
});

afterAll(() => admin.firestore.terminate());

it('skips a malformed lesson with one warning', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await writeLesson(`${id}-malformed`, { durationSec: 'long' });

  const lessons = await backend.content.fetchLessons(id);

  expect(lessons.map(lesson => lesson.id)).toEqual([id]);
  expect(warn).toHaveBeenCalledTimes(1);
});

it('repairs a malformed progress row and keeps its completion', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const reference = admin.firestore.doc(`users/${id}/progress/${id}`);
  await reference.set({ positionSec: 12.5, completed: true, updatedAt: Timestamp.fromMillis(1) });

  await uploadRow({ positionSec: 30, updatedAt: Date.now() });

  expect((await reference.get()).data()).toMatchObject({ positionSec: 30, completed: true });
});

it('rejects a read offline, where Firestore would report no documents', async () => {
  await disableNetwork(clients.firestore);

  await expect(backend.content.fetchLessons(id)).rejects.toMatchObject({ code: 'unavailable' });
});

it("does not deliver an offline listener's empty snapshot", async () => {
  const time = Timestamp.now();
  const event = { runId: id, type: 'broadcast', title: 'Class', startsAt: time, endsAt: time };
  await admin.firestore.doc(`events/${id}`).set(event);
  await disableNetwork(clients.firestore);

  const firstDelivery = new Promise((onData, onError) =>
    backend.content.subscribeToEvents(id, { onData, onError })
  );
  await backend.content.resetConnection();

  expect(await firstDelivery).toHaveLength(1);
});

it('merges an older completed row into a newer stored one', async () => {
  const now = Date.now();
  await uploadRow({ positionSec: 900, updatedAt: now });

  const stored = await uploadRow({ positionSec: 10, completed: true, updatedAt: now - DAY_MS });

  expect(stored).toEqual({ positionSec: 900, completed: true, updatedAt: now });
});

it("stores a row from a fast clock with the server's time", async () => {
  const stored = await uploadRow({ positionSec: 100, updatedAt: Date.now() + DAY_MS });

  expect(stored.positionSec).toBe(100);
  expect(stored.updatedAt).toBeLessThanOrEqual(Date.now());
});

it('rejects an upload after the purchase is revoked', async () => {
  await admin.firestore.doc(`purchases/${id}`).delete();

  await expect(uploadRow({ positionSec: 1, updatedAt: Date.now() })).rejects.toThrow('refused');
});
