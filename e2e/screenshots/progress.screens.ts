import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { PORTS } from '../../dev/environment';
import { MASTERY, NLP } from '../../dev/school/ids';
import { getSealId } from '../../src/domain/seals';
import { buildSessionSeries } from '../../test/progressBuilders';
import { setOffline, tapButton } from '../support/appActions';
import { writeLocalRecords } from '../support/localRecords';
import { createParticipant, createUniqueId } from '../support/participants';
import {
  addClassmates,
  completeOnWebsite,
  exportDeniedImage,
  getHideSwitch,
  openProgress,
  writeLocalSessions,
  writeLocalStudyDays,
} from '../support/progressActions';
import { failSessionReads, test, waitForSealToast } from './fixtures';

const DAY_MS = 24 * 60 * 60_000;
const LESSON_SUFFIXES = [3, 4, 4, 3].flatMap((lessonCount, moduleIndex) =>
  Array.from({ length: lessonCount }, (_, index) => `m${moduleIndex + 1}-l${index + 1}`)
);
const CLASSMATE_SCORES = {
  'Amara Nwosu': 345,
  'Tomasz Bielak': 320,
  'Inés Carvalho': 290,
  'Priya Raman': 290,
  'Aleksandra Dąbrowska-Lewandowska': 265,
  'Oskar Malec': 250,
  'Hannah Whitlock': 240,
  'Léa Fontaine': 225,
  'Mateo Ruiz': 210,
  'Yuki Harada': 200,
};

test.use({ deviceScaleFactor: 2 });

const createActiveParticipant = async page => {
  const runId = createUniqueId('run');
  const participant = await createParticipant({
    displayName: 'Maya Lindqvist',
    runId,
    runIdsByCourseId: { [MASTERY.courseId]: runId, [NLP.courseId]: createUniqueId('run') },
  });
  const { uid } = participant;
  await addClassmates(runId, CLASSMATE_SCORES);
  await completeOnWebsite(uid, LESSON_SUFFIXES.slice(0, 8), Date.now() - DAY_MS);
  await writeLocalStudyDays(page, uid);
  await writeLocalSessions(
    page,
    uid,
    buildSessionSeries(31, { firstTime: Date.now() - 31 * DAY_MS })
  );
  return participant;
};

test('progress of an active participant', async ({ page, capture, launchApp }, { project }) => {
  await launchApp(await createActiveParticipant(page));
  await waitForSealToast(page);
  await page.getByLabel(/^Study rhythm/).scrollIntoViewIfNeeded();
  await capture('progress-home-card');
  await openProgress(page);
  await expect(page.getByText('Amara Nwosu')).toBeVisible();
  await capture('progress', { isFullHeight: true });

  await tapButton(page, /^Module seal: Listening/);
  await capture('progress-seal-earned');
  await tapButton(page, 'Close');
  await tapButton(page, /^Training seal/);
  await capture('progress-seal-unearned');
  await tapButton(page, 'Close');

  const imagePath = path.join(__dirname, '../../screenshots', project.name, 'progress-image.png');
  writeFileSync(imagePath, await exportDeniedImage(page));
  await capture('progress-photos-denied');

  await setOffline(page, true);
  await getHideSwitch(page).click();
  await page.getByText('Waiting to sync').scrollIntoViewIfNeeded();
  await capture('progress-hide-pending');
});

test('progress of a new participant', async ({ page, capture, launchApp }) => {
  await launchApp(await createParticipant());
  await openProgress(page);
  await expect(page.getByText('just setting out')).toBeVisible();
  await capture('progress-new', { isFullHeight: true });
});

test('progress after years of practice', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  const firstTime = Date.now() - 110 * DAY_MS;
  const archivedSeals = [
    { kind: 'module', refId: 'teams-m1', title: 'Contracting with a team', numeral: 1 },
    { kind: 'training', refId: 'teams', title: 'Team Coaching' },
  ].map(seal => ({ ...seal, id: getSealId(seal.kind, seal.refId), earnedAt: firstTime }));
  const sealsById = Object.fromEntries(archivedSeals.map(seal => [seal.id, seal]));
  await writeLocalRecords(page, participant.uid, 'seals', sealsById);
  await writeLocalSessions(page, participant.uid, buildSessionSeries(104, { firstTime }));
  await launchApp(participant);
  await waitForSealToast(page);
  await openProgress(page);
  await expect(page.getByText('Practice seals')).toBeVisible();
  await page.getByRole('button', { name: /^Training seal: Team/ }).scrollIntoViewIfNeeded();
  await capture('progress-many-seals');

  await page.evaluate(() => (waymarkDevice.photoLibrary.faults.isSaveFailing = true));
  await tapButton(page, 'Save as image');
  await page.getByText('couldn’t be added to your photos').scrollIntoViewIfNeeded();
  await capture('progress-save-failed');
});

test('ranking without a stored copy', async ({ page, capture, launchApp }) => {
  const isRankingUrl = url => url.port === String(PORTS.functions) && /ranking$/.test(url.pathname);
  await page.route(isRankingUrl, () => {});
  await launchApp(await createParticipant());
  await openProgress(page);
  await page.getByLabel('Loading the ranking').scrollIntoViewIfNeeded();
  await capture('progress-ranking-loading');
  await expect(page.getByText('Can’t load the ranking')).toBeVisible();
  await capture('progress-ranking-failed');
  await tapButton(page, 'Try again');
  await capture('progress-ranking-retrying');
  await setOffline(page, true);
  await capture('progress-ranking-offline');
});

test('progress with unreadable storage', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  await writeLocalSessions(page, participant.uid, buildSessionSeries(1));
  await launchApp(participant);
  await failSessionReads(page);
  await page.reload();
  await tapButton(page, 'Progress');
  await expect(page.getByText('Can’t open your progress')).toBeVisible();
  await capture('progress-read-failed');
});

test('seal celebrations', async ({ page, capture, launchApp }) => {
  const participant = await createParticipant();
  await launchApp(participant);
  await completeOnWebsite(participant.uid, LESSON_SUFFIXES.slice(0, 3));
  await expect(page.getByText('Module seal earned')).toBeVisible();
  await completeOnWebsite(participant.uid, LESSON_SUFFIXES.slice(3));
  await capture('progress-celebration-module');
  await tapButton(page, 'Continue');
  await expect(page.getByText('Training seal earned')).toBeVisible();
  await capture('progress-celebration-training');
  await tapButton(page, 'Continue');
  await openProgress(page);
  await capture('progress-training-complete');
});
