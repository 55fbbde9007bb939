import { unescape } from 'node:querystring';
import { expect, test } from '@playwright/test';
import { openTab, restartApp, setAppActivity, signIn, tapButton } from './support/appActions';
import { openLesson } from './support/courseActions';
import { writeDiaryEntry, writeLessonNote } from './support/diaryActions';
import { readLocalRecords } from './support/localRecords';
import { createParticipant, readServerProgress } from './support/participants';
import {
  endSession,
  finishDebrief,
  getTextbox,
  startSession,
  writeSessionNotes,
} from './support/sessionActions';

const LESSON_ID = 'mastery-m1-l1';
const MARKER = 'confidential7391';
const TEXTS_BY_COLLECTION = {
  promptAnswers: `Answer ${MARKER} żółć`,
  diaryEntries: `Entry ${MARKER} & more`,
  coachingSessions: `Session ${MARKER} 🙂`,
  lessonNotes: `Note ${MARKER} 100%`,
};

/** Collects every request, WebSocket frame and console line, each also URL-decoded. */
const recordOutput = page => {
  const lines: string[] = [];
  const addLine = line => lines.push(line, unescape(line));
  page
    .context()
    .on('request', request =>
      addLine(`${request.url()} ${JSON.stringify(request.headers())} ${request.postData() ?? ''}`)
    );
  page.on('websocket', socket => socket.on('framesent', frame => addLine(String(frame.payload))));
  page.on('console', message => addLine(message.text()));
  return lines;
};

test('no private text is sent or logged while it is written and a sync runs', async ({ page }) => {
  const lines = recordOutput(page);
  const participant = await createParticipant();
  await signIn(page, participant);

  await getTextbox(page, 'In your own words').fill(TEXTS_BY_COLLECTION.promptAnswers);
  await writeDiaryEntry(page, TEXTS_BY_COLLECTION.diaryEntries);
  await tapButton(page, 'Back');
  await startSession(page, { alias: MARKER });
  await writeSessionNotes(page, TEXTS_BY_COLLECTION.coachingSessions);
  await endSession(page);
  await finishDebrief(page, { whatWorked: MARKER });
  await tapButton(page, 'Back');
  await openLesson(page, 1, 'What coaching is, and what it is not');
  await writeLessonNote(page, TEXTS_BY_COLLECTION.lessonNotes);

  await tapButton(page, 'Mark complete');
  await setAppActivity(page, 'background');
  await setAppActivity(page, 'active');
  await expect
    .poll(() => readServerProgress(participant.uid, LESSON_ID))
    .toMatchObject({ completed: true });
  const purchasesResponse = page.waitForResponse(/\/purchases$/);
  await restartApp(page);
  await purchasesResponse;
  await openTab(page, 'Diary');

  // The texts were stored and the upload was recorded, so the absence below is meaningful.
  for (const [collection, text] of Object.entries(TEXTS_BY_COLLECTION)) {
    expect(JSON.stringify(await readLocalRecords(page, participant.uid, collection))).toContain(
      text
    );
  }
  expect(lines.join('\n')).toContain(`progress/${LESSON_ID}`);
  expect(lines.filter(line => line.includes(MARKER))).toEqual([]);
});
