import type { ReactElement } from 'react';
import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { Screen } from '../../components/Screen';
import { StorageFailureStrip } from '../../components/StorageFailureStrip';
import { useAccount } from '../../hooks/useAccount';
import { useCourses } from '../../hooks/useCourses';
import { useRefreshControl } from '../../hooks/useRefreshControl';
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
      {/* Each of these cards reads storage, which the first frame does not wait for. */}
      <AfterFirstFrame>
        <QuestionCard />
        <NextEventCard />
        <RhythmCard />
        <PodcastCard />
      </AfterFirstFrame>
    </Screen>
  );
};
