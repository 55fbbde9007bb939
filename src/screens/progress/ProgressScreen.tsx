import type { ReactElement } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { CourseSwitcher } from '../../components/CourseSwitcher';
import { ReadErrorState } from '../../components/ReadErrorState';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useSelectedCourse } from '../../hooks/useCourses';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useValueAfterPaint } from '../../hooks/useValueAfterPaint';
import { MonthlySection } from './MonthlySection';
import { ProgressSkeleton } from './ProgressSkeleton';
import { RankingSection } from './RankingSection';
import { RhythmSection } from './RhythmSection';
import { SealsSection } from './SealsSection';
import { useProgressRecords } from './useProgressRecords';

export const ProgressScreen = (): ReactElement => {
  const { ranking, progressSync } = useAccount();
  const course = useSelectedCourse();
  const { isReady, hasFailed, records, reload } = useProgressRecords();
  // The sections below the seals are drawn after the first frame.
  const isRestVisible = useValueAfterPaint(isReady, false);
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      progressSync.uploadNow(),
      ranking.uploadNow(),
      course && ranking.getRows(course.runId).refresh(),
    ])
  );

  return (
    <Screen header={<BackHeader title="Progress" />} {...refreshControl}>
      <CourseSwitcher />
      {!isReady && !hasFailed && <ProgressSkeleton />}
      {hasFailed && <ReadErrorState subject="progress" onRetry={reload} />}
      {isReady && <SealsSection course={course} records={records} />}
      {isRestVisible && (
        <>
          <RhythmSection studyDays={records.studyDays} />
          {course && <RankingSection key={course.runId} runId={course.runId} />}
          <MonthlySection records={records} />
        </>
      )}
    </Screen>
  );
};
