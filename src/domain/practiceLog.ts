import { sumBy } from '../utils/sumBy';
import { sumValues } from '../utils/sumValues';
import { getClientKey } from './clientAlias';
import type { CoachingSession } from './coachingSession';
import { getSessionDurationSec } from './coachingSession';

export interface SessionGroup {
  key: string;
  /** The newest session, whose date and spelling of the alias name the group. */
  latestSession: CoachingSession;
  sessions: CoachingSession[];
  totalSec: number;
}

export interface PracticeTotals {
  totalSec: number;
  sessionCount: number;
  /** Sessions without an alias add no client. */
  clientCount: number;
}

interface PhaseShare {
  name: string;
  /** From 0 to 1. */
  averageShare: number;
  methodShare: number;
}

interface WeightedPhase {
  name: string;
  plannedSec: number;
}

// Every `sessions` parameter in this file is sorted newest first.

const groupSessions = (
  sessions: CoachingSession[],
  getKey: (session: CoachingSession) => string
): SessionGroup[] => {
  const groups = new Map<string, SessionGroup>();
  for (const session of sessions) {
    const key = getKey(session);
    const group = groups.get(key) ?? { key, latestSession: session, sessions: [], totalSec: 0 };
    group.sessions.push(session);
    group.totalSec += getSessionDurationSec(session);
    groups.set(key, group);
  }
  return [...groups.values()];
};

/** Newest first, by the local month in which a session started. */
export const groupSessionsByMonth = (sessions: CoachingSession[]): SessionGroup[] =>
  groupSessions(sessions, ({ startedAt }) => {
    const date = new Date(startedAt);
    return `${date.getFullYear()}-${date.getMonth() + 1}`;
  });

/** Most time first. Sessions without an alias form one group, whose key is empty. */
export const groupSessionsByClient = (sessions: CoachingSession[]): SessionGroup[] =>
  groupSessions(sessions, session => getClientKey(session.clientAlias)).sort(
    (left, right) => right.totalSec - left.totalSec
  );

export const getPracticeTotals = (clientGroups: SessionGroup[]): PracticeTotals => ({
  totalSec: sumBy(clientGroups, group => group.totalSec),
  sessionCount: sumBy(clientGroups, group => group.sessions.length),
  clientCount: clientGroups.filter(group => group.key !== '').length,
});

/** The share of `session` spent in the phase at `index` of `method`, if it had that phase. */
const findPhaseShare = (
  session: CoachingSession,
  method: WeightedPhase[],
  index: number
): number | undefined => {
  // A record without phase names is matched by position.
  const phases = session.phases ?? (session.phaseTimes.length === method.length ? method : []);
  const name = method[index]?.name;
  const sessionIndex =
    phases[index]?.name === name ? index : phases.findIndex(phase => phase.name === name);
  const phaseSec = session.phaseTimes[sessionIndex];
  const totalSec = getSessionDurationSec(session);
  return phaseSec === undefined || totalSec === 0 ? undefined : phaseSec / totalSec;
};

/** Each session that had a phase counts equally in its average. Other phases are left out. */
export const getPhaseShares = (
  sessions: CoachingSession[],
  method: WeightedPhase[]
): PhaseShare[] => {
  const methodSec = sumBy(method, phase => phase.plannedSec);
  return method.flatMap(({ name, plannedSec }, index) => {
    const shares = sessions
      .map(session => findPhaseShare(session, method, index))
      .filter(share => share !== undefined);
    if (shares.length === 0) return [];
    const averageShare = sumValues(shares) / shares.length;
    return [{ name, averageShare, methodShare: plannedSec / methodSec }];
  });
};
