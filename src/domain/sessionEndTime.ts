import { millisecondsInMinute } from 'date-fns/constants';
import { MAX_DURATION_MS } from './coachingSession';
import type { LiveSession } from './liveSession';
import { getTotalSec } from './liveSession';

// A forgotten session can end at any time since its last phase change or resume.

/** When the total reached `plannedMin`, unless that was before the current segment. */
export const getPlannedEndAt = (session: LiveSession): number | undefined => {
  const remainingSec = session.plannedMin * 60 - getTotalSec(session, session.segmentStartedAt);
  return remainingSec >= 0 ? session.segmentStartedAt + remainingSec * 1000 : undefined;
};

/** Undefined when the session was not used after its first minute. */
export const getLastUseAt = (session: LiveSession): number | undefined =>
  getTotalSec(session, session.lastInteractionAt) >= 60 ? session.lastInteractionAt : undefined;

/**
 * The first occurrence of `pickedAt`'s local time of day in the current segment, or undefined when
 * that occurrence is after `now` or more than `MAX_DURATION_MS` into the segment.
 */
export const resolveEndAt = (
  { segmentStartedAt }: LiveSession,
  pickedAt: number,
  now: number
): number | undefined => {
  const picked = new Date(pickedAt);
  const candidate = new Date(segmentStartedAt);
  candidate.setHours(picked.getHours(), picked.getMinutes(), 0, 0);
  if (candidate.getTime() + millisecondsInMinute <= segmentStartedAt) {
    candidate.setDate(candidate.getDate() + 1);
  }
  const endAt = Math.max(segmentStartedAt, candidate.getTime());
  const latestEndAt = Math.min(now, segmentStartedAt + MAX_DURATION_MS);
  return endAt <= latestEndAt ? endAt : undefined;
};
