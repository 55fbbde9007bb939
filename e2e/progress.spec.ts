import { expect, type Page, test } from '@playwright/test';
import { getDemoAdmin } from '../dev/server/adminApp';
import { buildSessionSeries } from '../test/progressBuilders';
import { restartApp, setOffline, signIn, tapButton } from './support/appActions';
import { writeLocalSettings } from './support/localRecords';
import { createParticipant, writeServerProgress } from './support/participants';
import {
  completeOnWebsite,
  exportDeniedImage,
  getHideSwitch,
  openProgress,
  writeLocalSessions,
} from './support/progressActions';
import { endSession, startSession } from './support/sessionActions';

const PNG_SIGNATURE = '89504e470d0a1a0a';

const getRankingRow = (page: Page, name: string) =>
  page.getByRole('listitem', { name: new RegExp(name) });

const getUserReference = uid => getDemoAdmin().firestore.doc(`users/${uid}`);

const readHiddenFlag = async uid => (await getUserReference(uid).get()).get('hiddenFromRanking');

test('acceptance 06: watching the last lesson to 90 % earns the module seal', async ({ page }) => {
  const participant = await createParticipant();
  await completeOnWebsite(participant.uid, ['m1-l1', 'm1-l2']);
  await writeServerProgress(participant.uid, 'mastery-m1-l3', { positionSec: 803 });
  await signIn(page, participant);

  await tapButton(page, /^Continue lesson: Arriving before your client does/);

  const dialog = page.getByRole('dialog', { name: 'Module seal earned' });
  await expect(dialog).toContainText('The coaching stance', { timeout: 40_000 });
  await tapButton(page, 'Continue');
  await tapButton(page, 'Back');
  await openProgress(page);
  await expect(page.getByLabel(/^Module seal: The coaching stance\. Earned/)).toBeVisible();
});

test('acceptance 09: the 25th session of 10 minutes earns a practice seal', async ({ page }) => {
  const participant = await createParticipant();
  await page.clock.install();
  await writeLocalSessions(page, participant.uid, buildSessionSeries(24));
  await signIn(page, participant);

  await startSession(page);
  await page.clock.fastForward('10:00');
  await endSession(page);

  const dialog = page.getByRole('dialog', { name: 'Practice seal earned' });
  await expect(dialog).toContainText('25 coaching sessions');
});

test('acceptance 10: a second account no longer sees a hidden user', async ({ page, browser }) => {
  const participant = await createParticipant({ displayName: 'First Account' });
  const classmate = await createParticipant({ runId: participant.runId });
  await completeOnWebsite(participant.uid, ['m1-l1']);
  const classmatePage = await (await browser.newContext()).newPage();
  await signIn(classmatePage, classmate);
  await openProgress(classmatePage);
  await expect(getRankingRow(classmatePage, 'First Account')).toBeVisible();
  await signIn(page, participant);
  await openProgress(page);

  await getHideSwitch(page).click();

  await expect(getRankingRow(page, 'First Account')).toContainText('hidden from others');
  await tapButton(classmatePage, 'Back');
  await openProgress(classmatePage);
  await expect(getRankingRow(classmatePage, 'Demo Student')).toBeVisible();
  await expect(getRankingRow(classmatePage, 'First Account')).toBeHidden();
  await classmatePage.context().close();
});

test('acceptance 12: with photo permission denied the share sheet gets the PNG', async ({
  page,
}) => {
  await signIn(page, await createParticipant());
  await openProgress(page);

  const image = await exportDeniedImage(page);

  expect(image.subarray(0, 8).toString('hex')).toBe(PNG_SIGNATURE);
  expect([image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual([356, 445]);
  expect(await page.evaluate(() => waymarkDevice.photoLibrary.savedUris)).toEqual([]);
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('the image is the same in another theme and font scale', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);
  await openProgress(page);
  const defaultImage = await exportDeniedImage(page);

  await writeLocalSettings(page, participant.uid, { theme: 'dark', fontScale: 1.4 });
  await restartApp(page);
  await openProgress(page);

  expect((await exportDeniedImage(page)).equals(defaultImage)).toBe(true);
});

test('the ranking follows a new score while it is open', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);
  await openProgress(page);
  await expect(getRankingRow(page, 'You, 0 points')).toBeVisible();

  await completeOnWebsite(participant.uid, ['m1-l1']);

  await expect(getRankingRow(page, 'You, 25 points')).toBeVisible({ timeout: 40_000 });
});

test.describe('hiding offline', () => {
  let participant;

  test.beforeEach(async ({ page }) => {
    participant = await createParticipant();
    await signIn(page, participant);
    await openProgress(page);
    await setOffline(page, true);
    await getHideSwitch(page).click();
    await expect(page.getByText('Waiting to sync')).toBeVisible();
  });

  test('uploads on reconnect', async ({ page }) => {
    await setOffline(page, false);

    await expect.poll(() => readHiddenFlag(participant.uid)).toBe(true);
    await expect(page.getByText('Waiting to sync')).toBeHidden();
  });

  test('is still pending after a restart', async ({ page }) => {
    await restartApp(page);
    await openProgress(page);

    await expect(getHideSwitch(page)).toBeChecked();
    await expect(page.getByText('Waiting to sync')).toBeVisible();
  });
});

test('the hide switch follows a change made on the website', async ({ page }) => {
  const participant = await createParticipant();
  await signIn(page, participant);
  await openProgress(page);

  await getUserReference(participant.uid).update({ hiddenFromRanking: true });

  await expect(getHideSwitch(page)).toBeChecked();
});
