import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import { DEMO_PROJECT_ID } from '../dev/environment';
import EXAMPLE_CONTENT from '../docs/example-content.json';
import { runStaffCommand } from '../test/runStaffCommand';
import { openTab, restartApp, signIn, tapButton } from './support/appActions';
import { openLesson } from './support/courseActions';
import { readLocalRecords } from './support/localRecords';
import { createParticipant, createUniqueId } from './support/participants';
import { MEDIA_URL } from './support/testCourses';

const [COURSE] = EXAMPLE_CONTENT.courses;
const [MODULE] = EXAMPLE_CONTENT.modules;
const [LESSON] = EXAMPLE_CONTENT.lessons;
const DIARY_TEXT = 'The quietest person had the best idea.';

let courseId;
let participant;

const runScript = async (scriptName: string, scriptArguments: string[]) => {
  const projectOption = ['--project', DEMO_PROJECT_ID];
  const result = await runStaffCommand([scriptName, '--', ...projectOption, ...scriptArguments]);
  expect(result.exitCode, result.output).toBe(0);
};

const publishCourse = async (lessonTitle: string) => {
  const filePath = test.info().outputPath('content.json');
  const moduleId = `${courseId}-module`;
  const content = {
    courses: [{ ...COURSE, id: courseId }],
    modules: [{ ...MODULE, id: moduleId, courseId }],
    lessons: [
      {
        ...LESSON,
        id: `${courseId}-lesson`,
        courseId,
        moduleId,
        title: lessonTitle,
        videoUrl: `${MEDIA_URL}/lesson.mp4`,
        attachments: [],
      },
    ],
  };
  await writeFile(filePath, JSON.stringify(content));
  await runScript('content:publish', [filePath]);
};

const changePurchase = (scriptName: string) =>
  runScript(scriptName, [
    '--email',
    participant.email,
    '--course',
    courseId,
    '--run',
    participant.runId,
  ]);

test.beforeEach(async ({ page }) => {
  courseId = createUniqueId('course');
  participant = await createParticipant({ runIdsByCourseId: {} });
  await publishCourse(LESSON.title);
  await changePurchase('purchase:grant');
  await signIn(page, participant);
});

test('a published and granted course appears in the app', async ({ page }) => {
  await openLesson(page, 1, LESSON.title);

  await expect(page.getByText('One agreement, many voices')).toBeVisible();
});

test('a republished lesson replaces the cached one at the next launch', async ({ page }) => {
  await expect(page.getByText(LESSON.title)).toBeVisible();

  await publishCourse('A corrected title');
  await restartApp(page);

  await expect(page.getByText('A corrected title')).toBeVisible();
});

test('a revoked course is gone and the diary is still there', async ({ page }) => {
  await openTab(page, 'Diary');
  await tapButton(page, 'New entry');
  await page.getByLabel('Diary entry', { exact: true }).fill(DIARY_TEXT);
  await expect
    .poll(async () => JSON.stringify(await readLocalRecords(page, participant.uid, 'diaryEntries')))
    .toContain(DIARY_TEXT);

  await changePurchase('purchase:revoke');
  await restartApp(page);

  await expect(page.getByText('No training yet')).toBeVisible();
  await expect(page.getByText(LESSON.title)).toHaveCount(0);
  await tapButton(page, 'Diary');
  await expect(page.getByText(DIARY_TEXT)).toBeVisible();
});
