import type { ReactElement } from 'react';
import { getGoalProgress, type SealGoal } from '../../domain/seals';
import { SealArtwork } from './SealArtwork';

interface GoalArtworkProps {
  goal: SealGoal;
  width: number;
}

export const GoalArtwork = ({ goal, width }: GoalArtworkProps): ReactElement => (
  <SealArtwork
    kind={goal.kind}
    numeral={goal.numeral}
    width={width}
    progress={goal.earnedAt === undefined ? getGoalProgress(goal) : undefined}
  />
);
