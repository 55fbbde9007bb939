import { expect, test } from '@playwright/test';
import { buildLessonNote } from '../test/diaryBuilders';
import { openTab, restartApp, setOffline, signIn, tapButton } from './support/appActions';
import { openLesson } from './support/courseActions';
import { writeDiaryEntry, writeLessonNote } from './support/diaryActions';
import { readLocalRecords, writeLocalRecords } from './support/localRecords';
import { createParticipant, writeServerProgress } from './support/participants';
import { readMediaState, tapPlayerButton, waitForPosition } from './support/playerActions';
import { endSession, finishDebrief, getTextbox, startSession } from './support/sessionActions';

const LESSON_ID = 'mastery-m1-l1';
const LESSON_TITLE = 'What coaching is, and what it is not';

const signInNewParticipant = async page => {
  const participant = await createParticipant();
  await signIn(page, participant);
  return participant;
};

const listRecords = async (page, { uid }, collection) =>
  Object.values(await readLocalRecords(page, uid, collection));

test('an entry typed in airplane mode is identical after an app kill', async ({ page }) => {
  const text = '  Zażółć 👩🏽‍🦱 你好\n\n\tمرحبا <b>bold</b> ';
  const participant = await signInNewParticipant(page);
  await setOffline(page, true);
  await writeDiaryEntry(page, text);
  await expect.poll(() => listRecords(page, participant, 'diaryEntries')).toHaveLength(1);
  await restartApp(page);
  await openTab(page, 'Diary');
  await tapButton(page, /Zażółć/);
  await expect(getTextbox(page, 'Diary entry')).toHaveValue(text);
});

test('an entry typed on a full disk is saved by a retry', async ({ page }) => {
  const participant = await signInNewParticipant(page);
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = true));
  await writeDiaryEntry(page, 'Kept in memory');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = false));
  await tapButton(page, 'Try again');
  await expect
    .poll(() => listRecords(page, participant, 'diaryEntries'))
    .toMatchObject([{ body: 'Kept in memory' }]);
});

test('search ignores accents, and follows an edit of its result', async ({ page }) => {
  await signInNewParticipant(page);
  await writeDiaryEntry(page, 'A weekend in Łódź');
  await tapButton(page, 'Back');
  await tapButton(page, 'Search the diary');
  await page.getByRole('searchbox').fill('lodz');
  await expect(page.getByText('Łódź', { exact: true })).toBeVisible();
  await tapButton(page, /A weekend/);
  await getTextbox(page, 'Diary entry').fill('A weekend at home');
  await tapButton(page, 'Back');
  await expect(page.getByText('Nothing found')).toBeVisible();
});

test('an answer is changed from the diary while its question is open', async ({ page }) => {
  await signInNewParticipant(page);
  await getTextbox(page, 'In your own words').fill('First thought');
  await openTab(page, 'Diary');
  await tapButton(page, /First thought/);
  await tapButton(page, 'Change answer');
  await getTextbox(page, 'In your own words').fill('Second thought');
  await tapButton(page, 'Done');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Second thought/ })).toBeVisible();
});

test('a debrief in the diary opens its session', async ({ page }) => {
  await signInNewParticipant(page);
  await startSession(page);
  await endSession(page);
  await finishDebrief(page, { toTry: 'Wait longer' });
  await tapButton(page, 'Back');
  await openTab(page, 'Diary');
  await tapButton(page, /To try: Wait longer/);
  await expect(page.getByRole('heading', { name: 'Summary', exact: true })).toBeVisible();
});

test('a note under the video plays from the second at which it was written', async ({ page }) => {
  const participant = await createParticipant();
  await writeServerProgress(participant.uid, LESSON_ID, { positionSec: 754 });
  await signIn(page, participant);
  await openLesson(page, 1, LESSON_TITLE);
  await waitForPosition(page, 754);
  await writeLessonNote(page, 'Remember this');
  await tapPlayerButton(page, /Forward/);
  await waitForPosition(page, 769);
  await tapButton(page, /12:34.*Remember this/);
  await expect.poll(async () => (await readMediaState(page)).positionSec).toBeLessThan(769);
  expect((await readMediaState(page)).isPlaying).toBe(true);
});

test('a note in the diary plays its lesson from its second', async ({ page }) => {
  const participant = await createParticipant();
  const note = buildLessonNote({ lessonId: LESSON_ID, positionSec: 600 });
  await writeLocalRecords(page, participant.uid, 'lessonNotes', { [note.id]: note });
  await signIn(page, participant);
  await openTab(page, 'Diary');
  await tapButton(page, /last three words/);
  await waitForPosition(page, 601);
  expect((await readMediaState(page)).positionSec).toBeLessThan(625);
});

test('time on the Lesson screen appears in the week overview', async ({ page }) => {
  await page.clock.install({ time: new Date().setHours(12, 0, 0, 0) });
  await signInNewParticipant(page);
  await openLesson(page, 1, LESSON_TITLE);
  await expect(page.getByRole('button', { name: 'Mark complete' })).toBeVisible();
  for (let stepIndex = 0; stepIndex < 14; stepIndex++) await page.clock.fastForward(5000);
  await tapButton(page, 'Back');
  await openTab(page, 'Diary');
  await expect(page.getByLabel('Minutes studied: 1')).toBeVisible();
});
