import { millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod/v3';
import { sumValues } from '../utils/sumValues';
import { idSchema, timestampSchema } from './contentDocuments';
import { hasText } from './textLimit';

/** An entered time that makes a session longer than this is rejected. */
export const MAX_DURATION_HOURS = 12;
export const MAX_DURATION_MS = MAX_DURATION_HOURS * millisecondsInHour;

export const plannedPhaseSchema = z.object({ name: z.string(), plannedSec: z.number().positive() });

export const coachingSessionSchema = z.object({
  id: idSchema,
  clientAlias: z.string().optional(),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  plannedMin: z.number(),
  /** Seconds per phase. Empty for a session held without the guide. */
  phaseTimes: z.array(z.number().int().nonnegative()),
  /** The plan that the session ran with, in the order of `phaseTimes`. */
  phases: z.array(plannedPhaseSchema).optional(),
  notes: z.string(),
  goal: z.string().optional(),
  nextStep: z.string().optional(),
  /** Absent unless one of its fields has text. */
  debrief: z.object({ whatWorked: z.string(), toTry: z.string() }).optional(),
});

export type CoachingSession = z.infer<typeof coachingSessionSchema>;
export type Debrief = NonNullable<CoachingSession['debrief']>;

export const isGuidedSession = (session: CoachingSession): boolean => session.phaseTimes.length > 0;

export const getSessionDurationSec = (session: CoachingSession): number =>
  isGuidedSession(session)
    ? sumValues(session.phaseTimes)
    : Math.floor((session.endedAt - session.startedAt) / 1000);

export const applyDebrief = (
  session: CoachingSession,
  changes: Partial<Debrief>
): CoachingSession => {
  const debrief = { whatWorked: '', toTry: '', ...session.debrief, ...changes };
  const isEmpty = !hasText(debrief.whatWorked) && !hasText(debrief.toTry);
  return { ...session, debrief: isEmpty ? undefined : debrief };
};

export const sortSessionsNewestFirst = (sessions: Iterable<CoachingSession>): CoachingSession[] =>
  [...sessions].sort((left, right) => right.startedAt - left.startedAt);

/** `sessions` is sorted newest first. */
export const findLatestThingToTry = (sessions: CoachingSession[]): string | undefined =>
  sessions.find(session => hasText(session.debrief?.toTry))?.debrief?.toTry;
