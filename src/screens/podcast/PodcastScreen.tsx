import CloudOff from 'lucide-react-native/icons/cloud-off';
import Headphones from 'lucide-react-native/icons/headphones';
import { type ReactElement, useEffect } from 'react';
import { BackHeader } from '../../components/BackHeader';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { FreshnessStrip } from '../../components/FreshnessStrip';
import { Screen } from '../../components/Screen';
import { useAccount } from '../../hooks/useAccount';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useResource } from '../../hooks/useResource';
import { EpisodeList } from './EpisodeList';
import { PodcastSkeleton } from './PodcastSkeleton';

export const PodcastScreen = (): ReactElement => {
  const { podcast } = useAccount();
  const { items: episodes, fetchedAt, hasFailed } = useResource(podcast.episodes);
  const newestEpisode = episodes?.[0];
  const header = <BackHeader title="Podcast" />;
  const { isRefreshing, onRefresh: retry } = useRefreshControl(podcast.refresh);
  const isErrorVisible = hasFailed && !isRefreshing;

  // Episodes stay marked as new for the length of the visit.
  useEffect(
    () => () => podcast.markSeen(podcast.episodes.getItems()?.map(({ id }) => id) ?? []),
    [podcast]
  );

  if (episodes && newestEpisode) {
    return (
      <Screen header={header} isScrollable={false} isPadded={false}>
        <EpisodeList
          episodes={episodes}
          newestEpisode={newestEpisode}
          notice={<FreshnessStrip fetchedAt={fetchedAt} hasFailed={hasFailed} onRetry={retry} />}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {episodes && (
        <EmptyState
          icon={Headphones}
          title="No episodes yet"
          message="When the school publishes an episode, you’ll find it here and on Home."
        />
      )}
      {!episodes && isErrorVisible && (
        <ErrorState
          icon={CloudOff}
          title="Can’t load the podcast"
          message="Check your connection and try again."
          onRetry={retry}
        />
      )}
      {!episodes && !isErrorVisible && <PodcastSkeleton />}
    </Screen>
  );
};
