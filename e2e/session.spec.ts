import { expect, test } from '@playwright/test';
import { openTab, restartApp, setOffline, signIn, tapButton } from './support/appActions';
import { readLocalRecords } from './support/localRecords';
import { createParticipant } from './support/participants';
import {
  endSession,
  finishDebrief,
  getTextbox,
  pickTime,
  startSession,
  writeSessionNotes,
} from './support/sessionActions';

/** Signs in, waits until the method is stored, and switches to airplane mode. */
const signInAndGoOffline = async page => {
  const participant = await createParticipant();
  await page.clock.install();
  await signIn(page, participant);
  await expect
    .poll(() => readLocalRecords(page, participant.uid, 'cacheIndexes'))
    .toHaveProperty('methodPhases');
  await setOffline(page, true);
  return participant;
};

const readSessions = async (page, uid) =>
  Object.values(await readLocalRecords(page, uid, 'coachingSessions'));

test('acceptance 08: a 30-min guided session runs and is saved offline', async ({ page }) => {
  const { uid } = await signInAndGoOffline(page);
  await restartApp(page);
  await startSession(page, { plannedMin: 30 });
  await expect(page.getByText('How are you arriving today?')).toBeVisible();

  await page.clock.fastForward('01:00');
  await expect(page.getByRole('timer', { name: /^Phase: 1:\d\d left/ })).toBeVisible();
  await page.clock.fastForward('04:00');
  for (let phaseIndex = 1; phaseIndex < 6; phaseIndex += 1) {
    await tapButton(page, 'Next phase');
    await page.clock.fastForward('05:00');
  }
  await expect(page.getByText(/^Total 30:\d\d of 30 min/)).toBeVisible();
  await endSession(page);

  const sessions = await readSessions(page, uid);
  expect(sessions).toMatchObject([{ plannedMin: 30 }]);
  expect(sessions[0].phaseTimes.map(sec => Math.round(sec / 60))).toEqual([5, 5, 5, 5, 5, 5]);
});

test('a killed app reopens the session in the same phase', async ({ page }) => {
  await signInAndGoOffline(page);
  await startSession(page, { plannedMin: 60 });
  await tapButton(page, 'Next phase');
  await writeSessionNotes(page, 'Wants more time 🌿');
  await page.clock.fastForward('47:00');

  await restartApp(page);

  await expect(page.getByRole('button', { name: /^Phase 2 of 6: Aim/ })).toBeVisible();
  await expect(page.getByText(/^Total 47:\d\d/)).toBeVisible();
  await expect(page.getByText('Wants more time 🌿')).toBeVisible();
});

test('Home leads back to a session that was left', async ({ page }) => {
  await signInAndGoOffline(page);
  await startSession(page);
  await writeSessionNotes(page, 'Still here');
  await tapButton(page, 'Back');
  await openTab(page, 'Home');

  await tapButton(page, /^Session in progress/);

  await expect(page.getByText('Still here')).toBeVisible();
});

test('the next start shows the goal, the next step and the thing to try', async ({ page }) => {
  await signInAndGoOffline(page);
  await startSession(page, { alias: 'Anna' });
  await tapButton(page, 'Pin the client’s goal');
  await getTextbox(page, 'Client’s goal').fill('Decide on the offer');
  await tapButton(page, 'Done');
  await tapButton(page, /^Agreed next step/);
  await getTextbox(page, 'Agreed next step').fill('Call on Friday');
  await tapButton(page, 'Done');
  await endSession(page);
  await finishDebrief(page, { toTry: 'Wait longer' });
  await tapButton(page, 'Back');

  await getTextbox(page, 'Client alias (optional)').fill(' ANNA ');

  for (const text of ['Decide on the offer', 'Call on Friday', 'Wait longer']) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('a forgotten session is saved with the end that the coach chooses', async ({ page }) => {
  const { uid } = await signInAndGoOffline(page);
  await startSession(page, { plannedMin: 45 });
  await page.clock.fastForward('09:00:00');

  await tapButton(page, /^As planned/);

  await expect(page.getByText('Session saved · 45 min')).toBeVisible();
  expect(await readSessions(page, uid)).toMatchObject([{ phaseTimes: [2700, 0, 0, 0, 0, 0] }]);
});

test('a past session is added once its times are valid', async ({ page }) => {
  await signInAndGoOffline(page);
  await openTab(page, 'Session');
  await tapButton(page, 'Practice log');
  await tapButton(page, 'Add a past session');
  await pickTime(page, /^Start date/, '2020-03-02');
  await pickTime(page, /^Start time/, '14:00');
  await pickTime(page, /^End time/, '13:00');
  await tapButton(page, 'Add session');
  await expect(page.getByText('The session has to end after it starts.')).toBeVisible();

  await pickTime(page, /^End time/, '15:30');
  await tapButton(page, 'Add session');

  await page.getByRole('radio', { name: 'Months' }).click();
  await expect(page.getByRole('button', { name: /^March 2020 ?1 h 30 min/ })).toBeVisible();
});

test('a session is deleted after a confirmation', async ({ page }) => {
  const { uid } = await signInAndGoOffline(page);
  await startSession(page);
  await endSession(page);
  await finishDebrief(page);
  await tapButton(page, 'Delete session');
  expect(await readSessions(page, uid)).toHaveLength(1);

  await tapButton(page, 'Delete');

  await expect.poll(() => readSessions(page, uid)).toEqual([]);
});
