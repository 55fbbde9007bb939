import { format } from 'date-fns/format';
import type { SealGoal, SealIdentity, SealKind } from '../../domain/seals';
import { MIN_SESSION_DURATION_MIN, SESSIONS_PER_SEAL } from '../../domain/seals';
import { formatCount } from '../../utils/formatText';

interface SealTexts {
  name: string;
  unit: string;
  rule: string;
  earnedMessage: string;
}

export const SEAL_TEXTS: Record<SealKind, SealTexts> = {
  module: {
    name: 'Module seal',
    unit: 'lesson',
    rule: 'Complete every lesson of this module, here or on the website.',
    earnedMessage: 'You completed the whole module.',
  },
  training: {
    name: 'Training seal',
    unit: 'module',
    rule: 'Earn the seal of every module in this training.',
    earnedMessage: 'You completed the whole training.',
  },
  practice: {
    name: 'Practice seal',
    unit: 'session',
    rule: `Every ${SESSIONS_PER_SEAL} coaching sessions of at least ${MIN_SESSION_DURATION_MIN} minutes earn a seal.`,
    earnedMessage: 'You are building your craft, one conversation at a time.',
  },
};

const formatSealName = ({ kind, title }: SealIdentity): string =>
  `${SEAL_TEXTS[kind].name}: ${title}`;

/** `Earned 4 Jan 2027`, or `2 of 4 lessons`. */
export const formatGoalStatus = (goal: SealGoal): string => {
  if (goal.earnedAt !== undefined) return `Earned ${format(goal.earnedAt, 'd MMM yyyy')}`;
  if (goal.requiredCount === 0) return 'Coming soon';
  return `${goal.completedCount} of ${formatCount(goal.requiredCount, SEAL_TEXTS[goal.kind].unit)}`;
};

export const formatGoalLabel = (goal: SealGoal): string =>
  `${formatSealName(goal)}. ${formatGoalStatus(goal)}`;

/** For a goal that is not earned yet. */
export const formatRemainingSteps = ({ kind, completedCount, requiredCount }: SealGoal): string =>
  requiredCount === 0
    ? 'Its lessons are on their way.'
    : `${formatCount(requiredCount - completedCount, SEAL_TEXTS[kind].unit)} to go.`;
