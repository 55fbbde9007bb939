import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { normalizeAlias } from './clientAlias';
import type { CoachingSession } from './coachingSession';
import { MAX_DURATION_HOURS, MAX_DURATION_MS } from './coachingSession';

const DEFAULT_DURATION_MS = millisecondsInHour;
const DEFAULT_TIME_STEP_MS = 15 * millisecondsInMinute;

export interface ManualSessionPeriod {
  startedAt: number;
  endedAt: number;
}

/** A session held without the guide, as the user enters it. */
export interface ManualSession {
  clientAlias: string;
  period: ManualSessionPeriod;
  notes: string;
}

/** The hour before the last full quarter of an hour. */
export const getDefaultPeriod = (now: number): ManualSessionPeriod => {
  const endedAt = now - (now % DEFAULT_TIME_STEP_MS);
  return { startedAt: endedAt - DEFAULT_DURATION_MS, endedAt };
};

/** Moves the start and keeps a valid length, as a calendar does. Otherwise it keeps the end. */
export const movePeriod = (period: ManualSessionPeriod, startedAt: number): ManualSessionPeriod => {
  const durationMs = period.endedAt - period.startedAt;
  const isDurationValid = durationMs > 0 && durationMs <= MAX_DURATION_MS;
  return { startedAt, endedAt: isDurationValid ? startedAt + durationMs : period.endedAt };
};

export const getPeriodError = (
  { startedAt, endedAt }: ManualSessionPeriod,
  now: number
): string | undefined => {
  if (endedAt <= startedAt) return 'The session has to end after it starts.';
  if (endedAt > now) return 'That ends in the future. Add the session once it has taken place.';
  if (endedAt - startedAt > MAX_DURATION_MS) {
    return `That is more than ${MAX_DURATION_HOURS} hours. Check the dates.`;
  }
  return undefined;
};

export const createManualSession = (
  id: string,
  { clientAlias, period, notes }: ManualSession,
  now: number
): CoachingSession => {
  if (getPeriodError(period, now)) {
    throw new RangeError(`Invalid period from ${period.startedAt} to ${period.endedAt} at ${now}`);
  }
  return {
    id,
    clientAlias: normalizeAlias(clientAlias),
    ...period,
    plannedMin: Math.round((period.endedAt - period.startedAt) / millisecondsInMinute),
    phaseTimes: [],
    notes,
  };
};
