import { expect, type Page, test } from '@playwright/test';
import { PORTS } from '../dev/environment';
import { MASTERY } from '../dev/school/ids';
import { getDemoAdmin } from '../dev/server/adminApp';
import { openTab, setAppActivity, signIn, tapButton } from './support/appActions';
import { PREVIEW_URL } from './support/baseConfig';
import { openLesson } from './support/courseActions';
import { writeDiaryEntry } from './support/diaryActions';
import { finishDownload } from './support/downloadActions';
import { createParticipant } from './support/participants';
import { tapPlayerButton, waitForPosition } from './support/playerActions';
import { endSession, finishDebrief, startSession } from './support/sessionActions';

const LESSON_TITLE = 'Questions that open a door';

/** Leaves records, files and notifications on the phone, and ends on Home with a lesson playing. */
const visitEveryTab = async (page: Page) => {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Allow notifications');
  await tapButton(page, 'Back');
  await openTab(page, 'Calendar');
  await startSession(page);
  await endSession(page);
  await finishDebrief(page);
  await tapButton(page, 'Back');
  await writeDiaryEntry(page, 'A quiet day.');
  await tapButton(page, 'Back');
  await openLesson(page, 2, LESSON_TITLE);
  await finishDownload(page, LESSON_TITLE);
  await tapPlayerButton(page, 'Play');
  await waitForPosition(page, 1);
  await tapButton(page, 'Back');
  await openTab(page, 'Home');
};

const signOut = async (page: Page) => {
  await tapButton(page, 'Settings');
  await tapButton(page, 'Sign out');
  await tapButton(page, 'Sign out and delete');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
};

const countDeviceData = (page: Page, uid: string) =>
  page.evaluate(async ownerUid => {
    const { storage, mediaFiles, notifier } = waymarkDevice;
    const countOwned = names => names.filter(name => name.includes(ownerUid)).length;
    return {
      keyCount: countOwned(await storage.getAllKeys()),
      fileCount: countOwned(await mediaFiles.disk.listPaths()),
      notificationCount: notifier.pending.getState().length,
    };
  }, uid);

test('sign-out leaves no key, file or notification of that uid', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);
  await visitEveryTab(page);
  expect(Object.values(await countDeviceData(page, participant.uid))).not.toContain(0);

  await signOut(page);

  expect(await countDeviceData(page, participant.uid)).toEqual({
    keyCount: 0,
    fileCount: 0,
    notificationCount: 0,
  });
});

test("sign-out leaves another uid's keys and files untouched", async ({ page }) => {
  const [expired, current] = [await createParticipant(), await createParticipant()];
  await signIn(page, expired);
  await visitEveryTab(page);
  await getDemoAdmin().auth.updateUser(expired.uid, { disabled: true });
  await setAppActivity(page, 'background');
  await setAppActivity(page, 'active');
  await expect(page.getByText('Please sign in again.')).toBeVisible();
  await signIn(page, current);
  const expected = await countDeviceData(page, expired.uid);
  expect(expected.fileCount).toBeGreaterThan(0);

  await signOut(page);

  expect(await countDeviceData(page, expired.uid)).toEqual(expected);
});

test('a full tour contacts only the configured Firebase and media hosts', async ({ page }) => {
  const contactedHosts = new Set();
  page.context().on('request', request => {
    const { protocol, host } = new URL(request.url());
    if (protocol !== 'blob:' && protocol !== 'data:') contactedHosts.add(host);
  });

  await signIn(page, await createParticipant({ runId: MASTERY.runId }));
  await visitEveryTab(page);
  await tapButton(page, 'Progress');
  await expect(page.getByRole('list', { name: 'Ranking' })).toBeVisible();
  await tapButton(page, 'Back');
  await signOut(page);

  const { hostname, port: previewPort } = new URL(PREVIEW_URL);
  const ports = [previewPort, PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.media];
  expect(contactedHosts).toEqual(new Set(ports.map(port => `${hostname}:${port}`)));
});
