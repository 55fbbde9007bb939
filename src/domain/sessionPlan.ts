import { sumValues } from '../utils/sumValues';
import type { MethodPhase } from './contentDocuments';

export const MIN_PLANNED_MIN = 30;
export const MAX_PLANNED_MIN = 120;

export interface PlannedPhase {
  name: string;
  questions: string[];
  plannedSec: number;
}

/**
 * Scales `suggestedMin` so that the phases add up to `plannedMin`. Without a method the plan is one
 * phase, so that a session can still be timed.
 */
export const planPhases = (method: MethodPhase[], plannedMin: number): PlannedPhase[] => {
  const totalSec = plannedMin * 60;
  if (method.length === 0) return [{ name: 'Conversation', questions: [], plannedSec: totalSec }];

  const weights = method.map(phase => phase.suggestedMin);
  // Rounding the boundaries, not the lengths, keeps the sum exact.
  const getBoundarySec = (phaseCount: number): number =>
    Math.round((totalSec * sumValues(weights.slice(0, phaseCount))) / sumValues(weights));

  return method.map(({ name, questions }, index) => ({
    name,
    questions,
    plannedSec: Math.max(1, getBoundarySec(index + 1) - getBoundarySec(index)),
  }));
};
