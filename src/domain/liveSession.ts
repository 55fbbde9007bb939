import { z } from 'zod/v3';
import { sumValues } from '../utils/sumValues';
import { normalizeAlias } from './clientAlias';
import type { CoachingSession } from './coachingSession';
import { plannedPhaseSchema } from './coachingSession';
import type { MethodPhase } from './contentDocuments';
import { idSchema, timestampSchema } from './contentDocuments';
import { MAX_PLANNED_MIN, MIN_PLANNED_MIN, planPhases } from './sessionPlan';

const OVERDUE_MARGIN_SEC = 3600;

export const liveSessionSchema = z
  .object({
    /** Also the id of the CoachingSession that it becomes. */
    id: idSchema,
    clientAlias: z.string().optional(),
    startedAt: timestampSchema,
    plannedMin: z.number(),
    phases: z.array(plannedPhaseSchema.extend({ questions: z.array(z.string()) })),
    phaseIndex: z.number().int().nonnegative(),
    /** Seconds per phase up to `segmentStartedAt`. */
    phaseTimes: z.array(z.number().int().nonnegative()),
    /** The time of the last phase change, pause or resume. */
    segmentStartedAt: timestampSchema,
    isPaused: z.boolean(),
    lastInteractionAt: timestampSchema,
    /** The latest clock reading that was stored. An earlier reading means a clock change. */
    lastSeenAt: timestampSchema,
    /** The total at which the user is asked when the session ended. */
    overdueAfterSec: z.number(),
    notes: z.string(),
    goal: z.string(),
    nextStep: z.string(),
  })
  .refine(
    ({ phases, phaseIndex, phaseTimes }) =>
      phaseIndex < phases.length && phaseTimes.length === phases.length
  );

export type LiveSession = z.infer<typeof liveSessionSchema>;
export type LiveTextField = 'notes' | 'goal' | 'nextStep';

export interface SessionSetup {
  clientAlias: string;
  plannedMin: number;
}

export const createLiveSession = (
  { id, clientAlias, plannedMin }: SessionSetup & { id: string },
  method: MethodPhase[],
  now: number
): LiveSession => {
  if (!(plannedMin >= MIN_PLANNED_MIN && plannedMin <= MAX_PLANNED_MIN)) {
    throw new RangeError(
      `plannedMin must be from ${MIN_PLANNED_MIN} to ${MAX_PLANNED_MIN}, got ${plannedMin}`
    );
  }
  const phases = planPhases(method, plannedMin);
  return {
    id,
    clientAlias: normalizeAlias(clientAlias),
    startedAt: now,
    plannedMin,
    phases,
    phaseIndex: 0,
    phaseTimes: phases.map(() => 0),
    segmentStartedAt: now,
    isPaused: false,
    lastInteractionAt: now,
    lastSeenAt: now,
    overdueAfterSec: plannedMin * 60 + OVERDUE_MARGIN_SEC,
    notes: '',
    goal: '',
    nextStep: '',
  };
};

const getSegmentSec = ({ isPaused, segmentStartedAt }: LiveSession, now: number): number =>
  isPaused ? 0 : Math.max(0, Math.floor((now - segmentStartedAt) / 1000));

export const getPhaseTimes = (session: LiveSession, now: number): number[] =>
  session.phaseTimes.map((phaseSec, index) =>
    index === session.phaseIndex ? phaseSec + getSegmentSec(session, now) : phaseSec
  );

export const getTotalSec = (session: LiveSession, now: number): number =>
  sumValues(getPhaseTimes(session, now));

export const getCurrentPhase = (session: LiveSession): LiveSession['phases'][number] => {
  const phase = session.phases[session.phaseIndex];
  if (!phase) throw new RangeError(`phaseIndex ${session.phaseIndex} is out of range`);
  return phase;
};

/** Negative in overtime. */
export const getPhaseRemainingSec = (session: LiveSession, now: number): number =>
  getCurrentPhase(session).plannedSec - (getPhaseTimes(session, now)[session.phaseIndex] ?? 0);

export const isSessionOverdue = (session: LiveSession, now: number): boolean =>
  !session.isPaused && getTotalSec(session, now) >= session.overdueAfterSec;

export const goToPhase = (session: LiveSession, phaseIndex: number, now: number): LiveSession => {
  if (!session.phases[phaseIndex]) return session;
  return {
    ...session,
    phaseIndex,
    phaseTimes: getPhaseTimes(session, now),
    // The fraction of a second carries over to the next phase, so the total loses nothing.
    segmentStartedAt: session.segmentStartedAt + getSegmentSec(session, now) * 1000,
  };
};

export const pauseSession = (session: LiveSession, pausedAt: number): LiveSession =>
  session.isPaused
    ? session
    : {
        ...session,
        phaseTimes: getPhaseTimes(session, pausedAt),
        segmentStartedAt: Math.max(session.segmentStartedAt, pausedAt),
        isPaused: true,
      };

export const resumeSession = (session: LiveSession, now: number): LiveSession =>
  session.isPaused ? { ...session, segmentStartedAt: now, isPaused: false } : session;

export const extendSession = (session: LiveSession, now: number): LiveSession => ({
  ...session,
  overdueAfterSec: getTotalSec(session, now) + OVERDUE_MARGIN_SEC,
});

/** Moves every timestamp by `offsetMs`, so that the timers continue across a clock change. */
export const shiftTimestamps = (session: LiveSession, offsetMs: number): LiveSession => ({
  ...session,
  startedAt: session.startedAt + offsetMs,
  segmentStartedAt: session.segmentStartedAt + offsetMs,
  lastInteractionAt: session.lastInteractionAt + offsetMs,
});

/** `session` must be paused: it ends at the time of that pause. */
export const toCoachingSession = (session: LiveSession): CoachingSession => ({
  id: session.id,
  clientAlias: session.clientAlias,
  startedAt: session.startedAt,
  endedAt: session.segmentStartedAt,
  plannedMin: session.plannedMin,
  phaseTimes: session.phaseTimes,
  phases: session.phases.map(({ name, plannedSec }) => ({ name, plannedSec })),
  notes: session.notes,
  goal: session.goal || undefined,
  nextStep: session.nextStep || undefined,
});
