import type { ReactElement } from 'react';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { useAccount } from '../../hooks/useAccount';
import { useCourses } from '../../hooks/useCourses';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useIsFirstFramePainted } from '../../hooks/useValueAfterPaint';
import { ContinueCard } from './ContinueCard';
import { HomeHeader } from './HomeHeader';
import { NextEventCard } from './NextEventCard';
import { PodcastCard } from './PodcastCard';
import { QuestionCard } from './QuestionCard';
import { RhythmCard } from './RhythmCard';
import { RunningSessionCard } from './RunningSessionCard';

export const HomeScreen = (): ReactElement => {
  const { catalog, progressSync, schedule, podcast } = useAccount();
  const { fetchedAt, hasFailed } = useCourses();
  // The cards below the continue card each read storage, which the first frame does not wait for.
  const isPainted = useIsFirstFramePainted();
  const refreshControl = useRefreshControl(() =>
    Promise.all([
      catalog.courses.refresh(),
      progressSync.uploadNow(),
      schedule.refresh(),
      podcast.refresh(),
    ])
  );

  return (
    <Screen header={<HomeHeader />} {...refreshControl}>
      <StorageFailureStrip />
      <FreshnessStrip
        fetchedAt={fetchedAt}
        hasFailed={hasFailed}
        onRetry={refreshControl.onRefresh}
      />
      <RunningSessionCard />
      <ContinueCard />
      {isPainted && (
        <>
          <QuestionCard />
          <NextEventCard />
          <RhythmCard />
          <PodcastCard />
        </>
      )}
    </Screen>
  );
};
