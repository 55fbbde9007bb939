import { format } from 'date-fns/format';
import type { CoachingSession } from '../../domain/coachingSession';
import type { PracticeTotals, SessionGroup } from '../../domain/practiceLog';
import { getPracticeTotals, groupSessionsByClient } from '../../domain/practiceLog';
import { formatCount, formatMinutes } from '../../utils/formatText';

export type Grouping = 'months' | 'clients';

export const getGroupTitle = ({ latestSession }: SessionGroup, grouping: Grouping): string =>
  grouping === 'months'
    ? format(latestSession.startedAt, 'MMMM yyyy')
    : latestSession.clientAlias || 'No alias';

export const describeTotals = ({ sessionCount, clientCount }: PracticeTotals): string =>
  `${formatCount(sessionCount, 'session')} · ${formatCount(clientCount, 'client')}`;

export const describeGroup = ({ sessions }: SessionGroup, grouping: Grouping): string =>
  grouping === 'months'
    ? describeTotals(getPracticeTotals(groupSessionsByClient(sessions)))
    : formatCount(sessions.length, 'session');

export const getSessionTitle = ({ clientAlias }: Pick<CoachingSession, 'clientAlias'>): string =>
  clientAlias || 'Coaching session';

/** Rounds down, so that a session shown as 10 min does count toward a practice seal. */
export const formatDuration = (durationSec: number): string =>
  durationSec > 0 && durationSec < 60
    ? `${durationSec} s`
    : formatMinutes(Math.floor(durationSec / 60));
