import { memo, type ReactElement } from 'react';
import type { CoachingSession } from '../../domain/coachingSession';
import { formatClock } from '../../utils/formatText';
import { ComparisonChart } from './ComparisonChart';

type PhaseTimesChartProps = Pick<CoachingSession, 'phases' | 'phaseTimes'>;

export const PhaseTimesChart = memo(function PhaseTimesChart({
  phases,
  phaseTimes,
}: PhaseTimesChartProps): ReactElement {
  return (
    <ComparisonChart
      valueLabel="Actual"
      targetLabel="Planned"
      formatValue={formatClock}
      rows={phaseTimes.map((phaseSec, index) => ({
        name: phases?.[index]?.name ?? `Phase ${index + 1}`,
        value: phaseSec,
        target: phases?.[index]?.plannedSec,
      }))}
    />
  );
});
