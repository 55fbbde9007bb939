import { expect } from '@playwright/test';
import { addHours } from 'date-fns/addHours';
import { format } from 'date-fns/format';
import { METHOD_PHASES } from '../../dev/school/methodPhases';
import { planPhases } from '../../src/domain/sessionPlan';
import { openTab, setOffline, tapButton } from '../support/appActions';
import { writeLocalRecords } from '../support/localRecords';
import { createParticipant } from '../support/participants';
import {
  endSession,
  finishDebrief,
  getTextbox,
  pickTime,
  startSession,
} from '../support/sessionActions';
import { failSessionReads, test } from './fixtures';

const DAY_MS = 86_400_000;
const ALIASES = ['M.K.', 'The architect', 'J.', 'M.K.', undefined, 'Night-shift nurse'];

const buildSession = (index: number) => {
  const startedAt = Date.now() - (2 + index * 4.01) * DAY_MS;
  const isGuided = index % 5 !== 2;
  return {
    id: `session-${index}`,
    clientAlias: ALIASES[index % ALIASES.length],
    startedAt,
    endedAt: startedAt + 3_600_000,
    plannedMin: 60,
    phaseTimes: isGuided ? [340, 480 + index * 9, 1260, 700, 520, 190] : [],
    phases: isGuided ? planPhases(METHOD_PHASES, 60) : undefined,
    notes: 'Kept saying “I should”. Slowed down when we reached the team.',
    goal: 'Decide whether to apply for the team lead role',
    nextStep: 'Ask two team leads what their week looks like, by Friday',
    debrief: { whatWorked: 'Waiting.', toTry: 'Count to five before the next question.' },
  };
};

const createCoach = async page => {
  const participant = await createParticipant();
  const sessions = Array.from({ length: 22 }, (_, index) => buildSession(index));
  const sessionsById = Object.fromEntries(sessions.map(session => [session.id, session]));
  await writeLocalRecords(page, participant.uid, 'coachingSessions', sessionsById);
  return participant;
};

test('first use', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await openTab(page, 'Session');
  await tapButton(page, /^Phase 2, Aim/);
  await capture('session-first-use', { isFullHeight: true });
  await tapButton(page, 'Practice log');
  await capture('session-log-empty');
  await tapButton(page, 'Add a past session');
  await capture('session-add');
  await pickTime(page, /^End date/, '2020-01-01');
  await capture('session-add-invalid');
  await tapButton(page, 'Back');
  await capture('session-add-leave');
});

test('method not loaded', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  await launchApp(participant);
  await startSession(page);
  await tapButton(page, 'End session');
  await tapButton(page, 'False start? Discard it');
  await capture('session-discard');
  await tapButton(page, 'Discard');
  await page.evaluate(
    key => waymarkDevice.storage.multiRemove([key]),
    `waymark/${participant.uid}/cacheIndexes/methodPhases`
  );
  await setOffline(page, true);
  await page.reload();
  await openTab(page, 'Session');
  await expect(page.getByText('The method isn’t on this phone yet.')).toBeVisible();
  await capture('session-no-method', { isFullHeight: true });
});

test('live session', async ({ page, capture, launchApp }) => {
  await page.clock.install();
  await launchApp(await createCoach(page));
  await openTab(page, 'Session');
  await tapButton(page, /^Phase 1, Arrive/);
  await tapButton(page, 'M.K.');
  await capture('session-returning-client', { isFullHeight: true });
  await startSession(page, { alias: 'M.K.', plannedMin: 60 });
  await page.clock.fastForward('01:20');
  await capture('session-live-start', { isFullHeight: true });
  await tapButton(page, 'Pin the client’s goal');
  await capture('session-goal');
  await tapButton(page, 'Use last time’s goal');
  await tapButton(page, 'Done');
  await page.clock.fastForward('04:00');
  await tapButton(page, 'Next phase');
  await page.clock.fastForward('12:10');
  await capture('session-live-overtime');
  await tapButton(page, 'Next phase');
  await page.clock.fastForward('05:00');
  await capture('session-live');
  await tapButton(page, /Go to another phase$/);
  await capture('session-phases');
  await page.getByRole('radio', { name: /Widen/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.clock.fastForward('09:00');
  await tapButton(page, 'Pause');
  await capture('session-live-paused');
  await tapButton(page, 'Back');
  await capture('session-tab-running');
  await tapButton(page, /Return to the session$/);
  await tapButton(page, 'End session');
  await capture('session-end');
  await tapButton(page, 'Keep going');
  await endSession(page);
  await capture('session-debrief');
  await finishDebrief(page, { whatWorked: 'Asking for the smallest step.' });
  await capture('session-summary', { isFullHeight: true });
  await tapButton(page, 'Delete session');
  await capture('session-delete');
});

test('forgotten session and full disk', async ({ page, capture, launchApp }) => {
  await page.clock.install();
  await launchApp(await createParticipant());
  await startSession(page, { alias: 'The architect' });
  await page.clock.fastForward('18:00');
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = true));
  await tapButton(page, 'Notes');
  await getTextbox(page, 'Notes').fill('Wants the title, not the meetings.');
  await capture('session-notes-full-disk');
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = false));
  await getTextbox(page, 'Notes').fill('Wants the title.');
  await tapButton(page, 'Done');
  await page.clock.fastForward('03:00:00');
  await capture('session-overdue', { isFullHeight: true });
  const futureTime = format(addHours(Date.now(), 6), 'HH:mm');
  await pickTime(page, /^At another time/, futureTime);
  await capture('session-overdue-invalid', { isFullHeight: true });
});

test('practice log', async ({ page, capture, launchApp }) => {
  await launchApp(await createCoach(page));
  await openTab(page, 'Session');
  await tapButton(page, 'Practice log');
  await capture('session-log');
  for (const name of ['Months', 'Phases', 'Clients']) {
    await page.getByRole('radio', { name }).click();
    await capture(`session-log-${name.toLowerCase()}`);
  }
  await tapButton(page, /^M\.K\./);
  await capture('session-log-client');
});

test('sessions with unreadable storage', async ({ page, capture, launchApp }) => {
  await launchApp(await createCoach(page));
  await failSessionReads(page);
  await page.reload();
  await openTab(page, 'Session');
  await expect(page.getByText('Can’t open your sessions')).toBeVisible();
  await capture('session-read-failed', { isFullHeight: true });
  await tapButton(page, 'Practice log');
  await capture('session-log-read-failed');
});

test('deleted session', async ({ page, capture, launchApp }) => {
  await launchApp(await createCoach(page));
  await openTab(page, 'Session');
  const row = await page.getByRole('button', { name: /^The architect.*min/ }).elementHandle();
  await row.click();
  await tapButton(page, 'Delete session');
  // Taps the row again before the list has rendered without it.
  await page.getByRole('button', { name: 'Delete', exact: true }).evaluate((button, staleRow) => {
    button.click();
    staleRow.click();
  }, row);
  await expect(page.getByRole('heading', { name: 'Session deleted' })).toBeVisible();
  await capture('session-deleted');
});
