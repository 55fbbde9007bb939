import { buildModules } from '../src/domain/course';
import { buildCourseDocument, buildSchool } from './builders';
import { buildCoachingSession } from './sessionBuilders';

const DAY_MS = 24 * 60 * 60_000;
const FIRST_SESSION_TIME = Date.parse('2026-10-01T10:00:00+02:00');

/** The default school's course as the catalog holds it. */
export const buildCatalogCourse = ({ moduleCount = 2, ...schoolOverrides } = {}) => {
  const { modules, lessons } = buildSchool(schoolOverrides);
  return {
    ...buildCourseDocument({ moduleCount }),
    runId: 'run-1',
    modules: buildModules(modules, lessons),
    lessonsFetchedAt: 0,
  };
};

export const buildCompletedRow = (completedAt, overrides = {}) => ({
  positionSec: 900,
  completed: true,
  updatedAt: completedAt,
  completedAt,
  dirty: false,
  ...overrides,
});

/** One session a day from `firstTime`. */
export const buildSessionSeries = (
  count,
  { durationSec = 600, firstTime = FIRST_SESSION_TIME } = {}
) =>
  Array.from({ length: count }, (_, index) => {
    const startedAt = firstTime + index * DAY_MS;
    return buildCoachingSession({
      id: `session-${startedAt}`,
      startedAt,
      endedAt: startedAt + durationSec * 1000,
      phaseTimes: [durationSec],
      phases: [{ name: 'Arrive', plannedSec: 600 }],
    });
  });

export const saveSessions = ({ stores }, sessions) =>
  stores.coachingSessions.updateAll(
    sessions.map(session => session.id),
    (_, id) => sessions.find(session => session.id === id)
  );

export const buildStudyDays = minutesByDate =>
  new Map(
    Object.entries(minutesByDate).map(([date, minutes]) => [date, { studiedSec: minutes * 60 }])
  );

export const buildRankingRow = (displayName, activityScore, isMe = false) => ({
  displayName,
  activityScore,
  isMe,
});

/** Ten other participants with 200, 190, … 110 points. */
export const buildTopRows = () =>
  Array.from({ length: 10 }, (_, index) =>
    buildRankingRow(`Participant ${index + 1}`, 200 - index * 10)
  );
