import { sumValues } from '../utils/sumValues';
import type { LiveSession } from './liveSession';

const DELAY_AFTER_SESSION_MS = 30_000;

/** The range `[startsAt, endsAt)` in which a coaching session allows no notification. */
export interface SessionPeriod {
  startsAt: number;
  endsAt: number;
}

export const isInSessionPeriod = (time: number, period: SessionPeriod | null): boolean =>
  period !== null && time >= period.startsAt && time < period.endsAt;

/**
 * A locked phone shows notifications without asking the app, so the period must be known in
 * advance. It lasts until the session is overdue; a forgotten session thus silences nothing more.
 */
export const getSessionPeriod = (session: LiveSession): SessionPeriod => ({
  startsAt: session.startedAt,
  endsAt:
    session.segmentStartedAt + (session.overdueAfterSec - sumValues(session.phaseTimes)) * 1000,
});

/**
 * The period after `session` has started or changed. A `previous` period that is still open keeps
 * its start, so that what it withheld stays deferred. One that has ended is not reopened, because
 * the reminders since then were delivered.
 */
export const continueSessionPeriod = (
  previous: SessionPeriod,
  session: LiveSession,
  now: number
): SessionPeriod => {
  const { endsAt } = getSessionPeriod(session);
  if (endsAt === previous.endsAt) return previous;
  return { startsAt: now < previous.endsAt ? Math.min(previous.startsAt, now) : now, endsAt };
};

/** Shortens `period` when its session ends, so that deferred reminders arrive shortly after `now`. */
export const closeSessionPeriod = (period: SessionPeriod, now: number): SessionPeriod => ({
  ...period,
  endsAt: Math.min(period.endsAt, now + DELAY_AFTER_SESSION_MS),
});
