import { memo, type ReactElement, useState } from 'react';
import { Card } from '../../components/Card';
import { NoticeStrip } from '../../components/NoticeStrip';
import { SectionHeader } from '../../components/SectionHeader';
import { planPhases } from '../../domain/sessionPlan';
import { useAccount } from '../../hooks/useAccount';
import { MethodStep } from './MethodStep';
import { RowsSkeleton } from './RowsSkeleton';
import { useMethod } from './useMethod';

interface MethodOverviewProps {
  plannedMin: number;
}

export const MethodOverview = memo(function MethodOverview({
  plannedMin,
}: MethodOverviewProps): ReactElement {
  const { sessionGuide } = useAccount();
  const { phases, isLoading } = useMethod();
  const [expandedIndex, setExpandedIndex] = useState<number>();

  return (
    <>
      <SectionHeader title="The method" />
      {isLoading && <RowsSkeleton label="Loading the method" rowCount={4} />}
      {!isLoading && !phases && (
        <NoticeStrip
          message="The method isn’t on this phone yet. Connect once to get it. Until then, a session has a timer and notes."
          actionLabel="Try again"
          onAction={() => sessionGuide.method.refresh()}
        />
      )}
      {phases?.length === 0 && (
        <NoticeStrip message="Your school hasn’t published its method yet. Until then, a session has a timer and notes." />
      )}
      {phases && phases.length > 0 && (
        <Card isPadded={false}>
          {planPhases(phases, plannedMin).map((phase, index) => (
            <MethodStep
              key={index}
              phase={phase}
              index={index}
              isLast={index === phases.length - 1}
              isExpanded={index === expandedIndex}
              onToggle={() => setExpandedIndex(index === expandedIndex ? undefined : index)}
            />
          ))}
        </Card>
      )}
    </>
  );
});
