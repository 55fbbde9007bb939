import { expect } from '@playwright/test';
import { startOfToday } from 'date-fns/startOfToday';
import { shiftWeek } from '../../src/domain/weekOverview';
import { getWeekStartKey, toDateKey } from '../../src/utils/dateKeys';
import {
  buildDiaryAnswer,
  buildDiaryEntry,
  buildLessonNote,
  buildWeeklyReview,
} from '../../test/diaryBuilders';
import { buildCoachingSession } from '../../test/sessionBuilders';
import { openTab, submitSignIn, tapButton } from '../support/appActions';
import { writeLocalRecords, writeLocalSettings } from '../support/localRecords';
import { createParticipant } from '../support/participants';
import { getTextbox } from '../support/sessionActions';
import { test } from './fixtures';

const getTimeHoursAgo = hourCount => Math.round(Date.now() - hourCount * 3_600_000);

const writeDiary = async (page, uid) => {
  const lastWeekStart = shiftWeek(getWeekStartKey(Date.now()), -1);
  const recordsByCollection = {
    diaryEntries: [
      buildDiaryEntry({
        createdAt: getTimeHoursAgo(0.3),
        body: 'I let the silence last today, and it felt like a full minute. Then she said the thing she had been circling for three sessions.\n\nI notice that I ask a second question when I am nervous. Next time I will count five breaths first. 🌿',
      }),
      buildWeeklyReview(lastWeekStart, {
        createdAt: getTimeHoursAgo(168),
        responses: [
          { question: 'What went well this week?', text: 'I asked shorter questions.' },
          { question: 'What will you practice next week?', text: 'Staying with silence.' },
        ],
      }),
    ],
    promptAnswers: [
      buildDiaryAnswer({
        // Early on a Monday, an hour ago is in the previous week.
        answeredAt: Math.max(getTimeHoursAgo(1), startOfToday().getTime()),
        text: 'A little nervous about the silence exercise tonight.',
      }),
    ],
    lessonNotes: [
      buildLessonNote({
        lessonId: 'mastery-m2-l2',
        lessonTitle: 'Questions that open a door',
        createdAt: getTimeHoursAgo(25),
      }),
      buildLessonNote({
        id: 'note-2',
        lessonId: 'mastery-m2-l2',
        lessonTitle: 'Questions that open a door',
        positionSec: 95,
        text: 'Silence is the client thinking. Don’t rescue them from it.',
        createdAt: getTimeHoursAgo(25.2),
      }),
    ],
    coachingSessions: [
      buildCoachingSession({
        startedAt: getTimeHoursAgo(28),
        clientAlias: 'Heron',
        notes: 'Long silence after the question about her team.',
        debrief: { whatWorked: 'Repeating her own words.', toTry: 'Agree on the goal sooner.' },
      }),
    ],
  };
  for (const [collection, records] of Object.entries(recordsByCollection)) {
    const recordsById = Object.fromEntries(
      records.map(record => [record.id ?? record.promptId, record])
    );
    await writeLocalRecords(page, uid, collection, recordsById);
  }
  await writeLocalRecords(page, uid, 'studyDays', {
    [toDateKey(Date.now())]: { studiedSec: 5700 },
  });
};

const openFilledDiary = async (page, launchApp) => {
  const participant = await createParticipant();
  await writeDiary(page, participant.uid);
  await launchApp(participant);
  await openTab(page, 'Diary');
  await expect(page.getByText('What you write here stays on this phone.')).toBeVisible();
};

test('timeline, entry and answer', async ({ page, capture, launchApp }) => {
  await openFilledDiary(page, launchApp);
  await capture('diary', { isFullHeight: true });
  await tapButton(page, /I let the silence last/);
  await capture('diary-entry');
  await tapButton(page, 'Delete entry');
  await capture('diary-entry-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await tapButton(page, /How do you arrive/);
  await capture('diary-answer');
});

test('review and search', async ({ page, capture, launchApp }) => {
  await openFilledDiary(page, launchApp);
  await tapButton(page, /Sunday review/);
  await capture('diary-review-new');
  await getTextbox(page, 'What went well this week?').fill('I waited, and the client went on.');
  await tapButton(page, /Last week’s review/);
  await tapButton(page, /This week’s answers/);
  await capture('diary-review', { isFullHeight: true });
  await tapButton(page, 'Back');
  await tapButton(page, 'Previous week');
  await tapButton(page, /Sunday review/);
  await capture('diary-review-past');
  await tapButton(page, 'Back');
  await tapButton(page, 'Search the diary');
  await capture('diary-search-start');
  await page.getByRole('searchbox').fill('silence');
  await capture('diary-search-results');
  await page.getByRole('searchbox').fill('marathon');
  await capture('diary-search-none');
});

test('empty diary and bad input', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await openTab(page, 'Diary');
  await capture('diary-empty', { isFullHeight: true });
  await tapButton(page, 'New entry');
  await capture('diary-entry-new');
  await getTextbox(page, 'Diary entry').fill('The transcript of today’s practice:');
  await getTextbox(page, 'Diary entry').fill('word '.repeat(20_250));
  await capture('diary-entry-too-long');
  await page.evaluate(() => (waymarkDevice.storage.faults.isDiskFull = true));
  await getTextbox(page, 'Diary entry').fill('This is still on screen.');
  await capture('diary-entry-disk-full');
});

test('loading and a failed read', async ({ page, capture, fontScale }) => {
  const participant = await createParticipant();
  await writeLocalSettings(page, participant.uid, { fontScale });
  await writeDiary(page, participant.uid);
  await page.evaluate(() => {
    const { storage } = waymarkDevice;
    const { multiGet } = storage;
    const failure = new Promise((_, reject) => (globalThis.failDiaryRead = reject));
    storage.multiGet = keys => (keys[0].includes('/diaryEntries/') ? failure : multiGet(keys));
  });
  await submitSignIn(page, participant.email);
  await openTab(page, 'Diary');
  await capture('diary-loading');
  await page.evaluate(() => globalThis.failDiaryRead(new Error('I/O error')));
  await capture('diary-read-failed');
});

test('lesson notes', async ({ page, capture, launchApp }) => {
  await openFilledDiary(page, launchApp);
  await tapButton(page, /last three words/);
  await page.getByRole('button', { name: 'Delete note' }).last().scrollIntoViewIfNeeded();
  await capture('lesson-notes');
  await page.getByRole('button', { name: 'Edit note' }).first().click();
  await capture('lesson-note-editor');
});

test('without a training', async ({ page, capture, fontScale }) => {
  const { uid, email } = await createParticipant({ runIdsByCourseId: {} });
  await writeDiary(page, uid);
  await writeLocalSettings(page, uid, { fontScale });
  await submitSignIn(page, email);
  await tapButton(page, /Diary/);
  await capture('diary-standalone');
  await tapButton(page, /last three words/);
  await capture('diary-note-without-lesson');
});
