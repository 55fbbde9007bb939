import { z } from 'zod/v3';
import type { CoachingSession } from './coachingSession';
import { getSessionDurationSec } from './coachingSession';
import { idSchema, timestampSchema } from './contentDocuments';
import type { Course, CourseModule } from './course';
import type { LessonProgress } from './lessonProgress';

export const SESSIONS_PER_SEAL = 25;
export const MIN_SESSION_DURATION_MIN = 10;

const sealIdentitySchema = z.object({
  id: idSchema,
  kind: z.enum(['module', 'training', 'practice']),
  /** The module id, the course id, or the session count. */
  refId: idSchema,
  /** Stored, so that the seal keeps its name when its module or course is gone. */
  title: z.string(),
  /** Drawn on the seal: the module's number, or the session count. */
  numeral: z.number().int().optional(),
  courseId: idSchema.optional(),
});

export const sealSchema = sealIdentitySchema.extend({
  earnedAt: timestampSchema,
  /** Absent once the user has been told. */
  pendingAnnouncement: z.enum(['dialog', 'toast']).optional(),
});

export type Seal = z.infer<typeof sealSchema>;
export type SealIdentity = z.infer<typeof sealIdentitySchema>;
export type SealKind = Seal['kind'];

/** A seal with the progress toward it, in lessons, modules or sessions. */
export interface SealGoal extends SealIdentity {
  earnedAt: number | undefined;
  completedCount: number;
  requiredCount: number;
}

type ProgressById = ReadonlyMap<string, LessonProgress>;
type SealsById = ReadonlyMap<string, Seal>;

export const getSealId = (kind: SealKind, refId: string): string => `${kind}:${refId}`;

const toEarnedGoal = (seal: Seal): SealGoal => ({ ...seal, completedCount: 1, requiredCount: 1 });

/** `completionTimes` has one entry per completed step. The last step dates the seal. */
const buildGoal = (
  identity: Omit<SealIdentity, 'id'>,
  completionTimes: number[],
  requiredCount: number,
  seals: SealsById
): SealGoal => {
  const id = getSealId(identity.kind, identity.refId);
  const completedCount = completionTimes.length;
  const isReached = requiredCount > 0 && completedCount >= requiredCount;
  const earnedAt =
    seals.get(id)?.earnedAt ?? (isReached ? Math.max(...completionTimes) : undefined);
  return { ...identity, id, earnedAt, completedCount, requiredCount };
};

const listCompletionTimes = ({ lessons }: CourseModule, progress: ProgressById): number[] =>
  lessons.flatMap(lesson => {
    const row = progress.get(lesson.id);
    return row?.completed ? [row.completedAt ?? row.updatedAt] : [];
  });

/** The goals of the published modules in order, and of the whole training. */
export const buildCourseGoals = (
  course: Course,
  progress: ProgressById,
  seals: SealsById
): { modules: SealGoal[]; training: SealGoal } => {
  const courseId = course.id;
  const modules = course.modules.map((module, index) =>
    buildGoal(
      { kind: 'module', refId: module.id, title: module.title, numeral: index + 1, courseId },
      listCompletionTimes(module, progress),
      module.lessons.length,
      seals
    )
  );
  const earnableCount = modules.filter(
    goal => goal.requiredCount > 0 || goal.earnedAt !== undefined
  ).length;
  const training = buildGoal(
    { kind: 'training', refId: courseId, title: course.title, courseId },
    modules.flatMap(goal => goal.earnedAt ?? []),
    Math.max(course.moduleCount, earnableCount),
    seals
  );
  return { modules, training };
};

const isQualifyingSession = (session: CoachingSession): boolean =>
  getSessionDurationSec(session) >= MIN_SESSION_DURATION_MIN * 60;

/** Every earned practice seal in order, then the next one. */
export const buildPracticeGoals = (sessions: CoachingSession[], seals: SealsById): SealGoal[] => {
  const endTimes = sessions
    .filter(isQualifyingSession)
    .map(session => session.endedAt)
    .sort((left, right) => left - right);
  const goals: SealGoal[] = [];

  for (let numeral = SESSIONS_PER_SEAL; ; numeral += SESSIONS_PER_SEAL) {
    const title = `${numeral} coaching sessions`;
    const goal = buildGoal(
      { kind: 'practice', refId: String(numeral), title, numeral },
      endTimes.slice(0, numeral),
      numeral,
      seals
    );
    goals.push(goal);
    if (goal.earnedAt === undefined) return goals;
  }
};

/** The goals that are reached and not yet stored. */
export const listNewSeals = (goals: SealGoal[], seals: SealsById): Seal[] =>
  goals.flatMap(({ earnedAt, completedCount, requiredCount, ...identity }) =>
    earnedAt === undefined || seals.has(identity.id) ? [] : [{ ...identity, earnedAt }]
  );

/**
 * One incomplete lesson per unsealed module. No course seal can be earned until one of them is
 * complete.
 */
export const listBlockingLessonIds = (
  courses: Course[],
  progress: ProgressById,
  seals: SealsById
): string[] =>
  courses
    .flatMap(course => course.modules)
    .filter(module => !seals.has(getSealId('module', module.id)))
    .flatMap(module => module.lessons.find(({ id }) => !progress.get(id)?.completed)?.id ?? []);

/** The stored seals whose module or course is no longer in `courses`, oldest first. */
export const listArchivedGoals = (courses: Course[], seals: SealsById): SealGoal[] => {
  const currentIds = new Set(
    courses.flatMap(course => [
      getSealId('training', course.id),
      ...course.modules.map(module => getSealId('module', module.id)),
    ])
  );
  return [...seals.values()]
    .filter(seal => seal.kind !== 'practice' && !currentIds.has(seal.id))
    .sort((left, right) => left.earnedAt - right.earnedAt)
    .map(toEarnedGoal);
};

const KIND_PRIORITIES: Record<SealKind, number> = { training: 0, practice: 1, module: 2 };

/** Training seals first, then practice, then module seals; within a kind, the latest first. */
export const sortBySignificance = (seals: Seal[]): Seal[] =>
  [...seals].sort(
    (left, right) =>
      KIND_PRIORITIES[left.kind] - KIND_PRIORITIES[right.kind] ||
      right.earnedAt - left.earnedAt ||
      (right.numeral ?? 0) - (left.numeral ?? 0)
  );

export const getGoalProgress = ({ completedCount, requiredCount }: SealGoal): number =>
  requiredCount > 0 ? completedCount / requiredCount : 0;
