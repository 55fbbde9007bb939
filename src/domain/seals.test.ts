import { buildLessonDocument, buildModuleDocument } from '../../test/builders';
import {
  buildCatalogCourse,
  buildCompletedRow,
  buildSessionSeries,
} from '../../test/progressBuilders';
import {
  buildCourseGoals,
  buildPracticeGoals,
  listArchivedGoals,
  listBlockingLessonIds,
  listNewSeals,
  sortBySignificance,
} from './seals';

const NO_SEALS = new Map();

const buildProgress = timesByLessonOrder =>
  new Map(
    Object.entries(timesByLessonOrder).map(([order, time]) => [
      `lesson-${order}`,
      buildCompletedRow(time),
    ])
  );

const buildStoredSeals = (id, earnedAt) => {
  const [kind, refId] = id.split(':');
  return new Map([[id, { id, kind, refId, title: 'Stored title', earnedAt }]]);
};

describe('module seal', () => {
  const getFirstGoal = (progress, seals = NO_SEALS) =>
    buildCourseGoals(buildCatalogCourse(), progress, seals).modules[0];

  it('is not earned while a lesson is incomplete', () => {
    expect(getFirstGoal(buildProgress({ 1: 100 }))).toMatchObject({
      earnedAt: undefined,
      completedCount: 1,
      requiredCount: 2,
    });
  });

  it('is dated by the last completion', () => {
    expect(getFirstGoal(buildProgress({ 1: 300, 2: 200 })).earnedAt).toBe(300);
  });

  it('is not moved by rewatching a lesson', () => {
    const progress = buildProgress({ 1: 100 });
    progress.set('lesson-2', buildCompletedRow(200, { updatedAt: 900 }));
    expect(getFirstGoal(progress).earnedAt).toBe(200);
  });

  it('stays earned when the module has a new incomplete lesson', () => {
    const seals = buildStoredSeals('module:module-1', 100);
    expect(getFirstGoal(buildProgress({ 1: 100 }), seals).earnedAt).toBe(100);
  });

  it('is not earned by an empty module', () => {
    const course = buildCatalogCourse({ lessons: [] });
    expect(buildCourseGoals(course, new Map(), NO_SEALS).modules[0].earnedAt).toBeUndefined();
  });
});

describe('training seal', () => {
  const allCompleted = buildProgress({ 1: 100, 2: 400, 3: 300 });
  const threeModules = [1, 2, 3].map(order => buildModuleDocument(order));
  const getGoal = (course, progress = allCompleted, seals = NO_SEALS) =>
    buildCourseGoals(course, progress, seals).training;

  it('is dated by the last module seal', () => {
    expect(getGoal(buildCatalogCourse()).earnedAt).toBe(400);
  });

  it('is not earned in a half-published course', () => {
    expect(getGoal(buildCatalogCourse({ moduleCount: 3 }))).toMatchObject({
      earnedAt: undefined,
      completedCount: 2,
      requiredCount: 3,
    });
  });

  it('is not earned while a counted module is empty', () => {
    const course = buildCatalogCourse({ moduleCount: 3, modules: threeModules });
    expect(getGoal(course).earnedAt).toBeUndefined();
  });

  it('needs every module when more are published than moduleCount', () => {
    const course = buildCatalogCourse({ moduleCount: 1 });
    expect(getGoal(course, buildProgress({ 1: 100, 2: 200 })).earnedAt).toBeUndefined();
  });

  it('counts a stored module seal whose module has grown', () => {
    const seals = buildStoredSeals('module:module-1', 100);
    expect(getGoal(buildCatalogCourse(), buildProgress({ 3: 300 }), seals).earnedAt).toBe(300);
  });

  it('is not earned by a course without modules', () => {
    expect(getGoal(buildCatalogCourse({ moduleCount: 0, modules: [] })).earnedAt).toBeUndefined();
  });
});

describe('practice seal', () => {
  const listEarnedIds = sessions =>
    listNewSeals(buildPracticeGoals(sessions, NO_SEALS), NO_SEALS).map(seal => seal.id);

  it.each([
    [24, []],
    [25, ['practice:25']],
    [74, ['practice:25', 'practice:50']],
  ])('%i sessions of 10 min earn %j', (sessionCount, expectedIds) => {
    expect(listEarnedIds(buildSessionSeries(sessionCount))).toEqual(expectedIds);
  });

  it('is not earned when the 25th session lasts 9 min 59 s', () => {
    const shortSession = buildSessionSeries(25, { durationSec: 599 })[24];
    expect(listEarnedIds([...buildSessionSeries(24), shortSession])).toEqual([]);
  });

  it('is dated by the end of the 25th session, in any stored order', () => {
    const sessions = buildSessionSeries(30);
    const [goal] = buildPracticeGoals([...sessions].reverse(), NO_SEALS);
    expect(goal.earnedAt).toBe(sessions[24].endedAt);
  });

  it('stays after sessions are deleted, and the next one needs 50', () => {
    const goals = buildPracticeGoals(buildSessionSeries(20), buildStoredSeals('practice:25', 100));
    expect(goals).toMatchObject([
      { earnedAt: 100 },
      { earnedAt: undefined, completedCount: 20, requiredCount: 50 },
    ]);
  });
});

it('lists one blocking lesson for each unsealed module', () => {
  const course = buildCatalogCourse({
    lessons: [1, 2, 3].map(order => buildLessonDocument(order)),
  });
  expect(listBlockingLessonIds([course], buildProgress({ 1: 100 }), NO_SEALS)).toEqual([
    'lesson-2',
  ]);
});

it('archives only the seals whose module is gone', () => {
  const seals = new Map([
    ...buildStoredSeals('module:module-1', 100),
    ...buildStoredSeals('module:removed', 200),
    ...buildStoredSeals('practice:25', 300),
  ]);
  expect(listArchivedGoals([buildCatalogCourse()], seals)).toMatchObject([
    { id: 'module:removed', title: 'Stored title' },
  ]);
});

it('sorts a training seal before a later module seal', () => {
  const seals = [
    { kind: 'module', earnedAt: 200 },
    { kind: 'training', earnedAt: 100 },
  ];
  expect(sortBySignificance(seals).map(seal => seal.kind)).toEqual(['training', 'module']);
});
