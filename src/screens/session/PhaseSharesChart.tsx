import ChartBar from 'lucide-react-native/icons/chart-bar';
import { type ReactElement, useMemo } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Typography } from '../../components/Typography';
import type { CoachingSession } from '../../domain/coachingSession';
import { getPhaseShares } from '../../domain/practiceLog';
import { ComparisonChart } from './ComparisonChart';
import { useMethod } from './useMethod';

interface PhaseSharesChartProps {
  /** Newest first. */
  sessions: CoachingSession[];
}

export const PhaseSharesChart = ({ sessions }: PhaseSharesChartProps): ReactElement => {
  const { phases } = useMethod();
  const shares = useMemo(() => {
    // Without a cached method, the latest session's plan has the method's proportions.
    const method = phases?.length
      ? phases.map(({ name, suggestedMin }) => ({ name, plannedSec: suggestedMin * 60 }))
      : sessions.find(session => session.phases)?.phases;
    return getPhaseShares(sessions, method ?? []);
  }, [phases, sessions]);

  if (shares.length === 0) {
    return (
      <EmptyState
        icon={ChartBar}
        title="No phase times yet"
        message="Run a session with the guide to see where your time goes, next to the method."
      />
    );
  }

  return (
    <>
      <ComparisonChart
        valueLabel="Your average"
        targetLabel="The method"
        formatValue={share => `${Math.round(share * 100)}%`}
        rows={shares.map(({ name, averageShare, methodShare }) => ({
          name,
          value: averageShare,
          target: methodShare,
        }))}
      />
      <Typography variant="caption" weight="regular">
        The share of a session that you spend in each phase. Sessions held without the guide are
        left out.
      </Typography>
    </>
  );
};
