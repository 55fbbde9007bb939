import { buildLessonDocument, TEST_USER } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { buildSessionSeries, saveSessions } from '../../../test/progressBuilders';
import * as sealRules from '../../domain/seals';

const MODULE_SEAL_ID = 'module:module-2';
const LAST_MONTH = Date.parse('2026-12-05T12:00:00+01:00');

const completeLessons = async (account, ...lessonIds) => {
  lessonIds.forEach(account.progressSync.markComplete);
  await flushPromises();
};

const completeOnWebsite = (services, lessonId, updatedAt) =>
  services.progress.updateRow(TEST_USER.uid, lessonId, () => ({
    positionSec: 900,
    completed: true,
    updatedAt,
  }));

describe('course seals', () => {
  it('awards the module seal when its last lesson is completed', async () => {
    const account = await openTestAccount();
    await completeLessons(account, 'lesson-3');
    expect(account.seals.store.get(MODULE_SEAL_ID)).toMatchObject({
      earnedAt: Date.now(),
      pendingAnnouncement: 'dialog',
    });
  });

  it('awards the seal when lessons are completed out of order', async () => {
    const account = await openTestAccount();
    await completeLessons(account, 'lesson-2');
    await completeLessons(account, 'lesson-1');
    expect(account.seals.store.get('module:module-1')).toBeDefined();
  });

  it('awards the training seal with the last module seal', async () => {
    const account = await openTestAccount();
    await completeLessons(account, 'lesson-1', 'lesson-2', 'lesson-3');
    expect(account.seals.store.get('training:course-1')).toBeDefined();
  });

  it('celebrates a completion on the website', async () => {
    const account = await openTestAccount();
    await completeOnWebsite(account.services, 'lesson-3', Date.now());
    await flushPromises();
    expect(account.seals.store.get(MODULE_SEAL_ID).pendingAnnouncement).toBe('dialog');
  });

  it('restores an old seal at first sign-in with its date and only a toast', async () => {
    const services = createTestServices();
    await completeOnWebsite(services, 'lesson-3', LAST_MONTH);
    const account = await openTestAccount(services);
    expect(account.seals.store.get(MODULE_SEAL_ID)).toMatchObject({
      earnedAt: LAST_MONTH,
      pendingAnnouncement: 'toast',
    });
  });

  it('keeps a seal after a lesson is added and the app restarts', async () => {
    const account = await openTestAccount();
    await completeLessons(account, 'lesson-3');
    account.services.school.lessons.push(buildLessonDocument(4, { moduleId: 'module-2' }));
    await account.catalog.refreshLessons();
    const relaunched = await relaunchAccount(account);
    expect(relaunched.seals.store.get(MODULE_SEAL_ID)).toBeDefined();
  });

  it('does not announce a seal again after a restart', async () => {
    const account = await openTestAccount();
    await completeLessons(account, 'lesson-3');
    account.seals.markAnnounced([account.seals.store.get(MODULE_SEAL_ID)]);
    await flushPromises();
    const relaunched = await relaunchAccount(account);
    expect(relaunched.seals.store.get(MODULE_SEAL_ID).pendingAnnouncement).toBeUndefined();
  });

  it('does not evaluate the course on a position save', async () => {
    const account = await openTestAccount();
    const buildCourseGoals = jest.spyOn(sealRules, 'buildCourseGoals');
    account.progressSync.savePosition('lesson-1', 5);
    await flushPromises();
    expect(buildCourseGoals).not.toHaveBeenCalled();
  });
});

describe('practice seals', () => {
  it('celebrates the 25th session', async () => {
    const account = await openTestAccount();
    await saveSessions(account, buildSessionSeries(25));
    await flushPromises();
    expect(account.seals.store.get('practice:25').pendingAnnouncement).toBe('dialog');
  });

  it('keeps the seal when a session is deleted', async () => {
    const account = await openTestAccount();
    const sessions = buildSessionSeries(25);
    await saveSessions(account, sessions);
    await account.stores.coachingSessions.remove(sessions[0].id);
    await flushPromises();
    expect(account.seals.store.get('practice:25').earnedAt).toBe(sessions[24].endedAt);
  });

  it('does not count the sessions again when a note is edited', async () => {
    const account = await openTestAccount();
    const [session] = buildSessionSeries(1);
    await saveSessions(account, [session]);
    await flushPromises();
    const buildPracticeGoals = jest.spyOn(sealRules, 'buildPracticeGoals');

    await account.stores.coachingSessions.save(session.id, { ...session, notes: 'a' });
    await flushPromises();

    expect(buildPracticeGoals).not.toHaveBeenCalled();
  });

  it('awards a seal that was missed once the stored sessions are loaded', async () => {
    const account = await openTestAccount();
    const entries = buildSessionSeries(25).map(session => [session.id, session]);
    await account.storage.write('coachingSessions', entries);
    const relaunched = await relaunchAccount(account);
    await relaunched.stores.coachingSessions.load();
    await flushPromises();
    expect(relaunched.seals.store.get('practice:25').pendingAnnouncement).toBe('toast');
  });
});
