import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { ThemedRefreshControl } from '../../components/ThemedRefreshControl';
import type { PodcastEpisode } from '../../domain/contentDocuments';
import { useAccount } from '../../hooks/useAccount';
import { useListScrollReset } from '../../hooks/useListScrollReset';
import { useNow } from '../../hooks/useNow';
import { usePlayback } from '../../hooks/usePlayback';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useScreenPadding } from '../../hooks/useScreenPadding';
import { isCurrentItem } from '../../services/playback/playbackState';
import { SPACING } from '../../theme/spacing';
import { EpisodeRow } from './EpisodeRow';
import { FeaturedEpisode } from './FeaturedEpisode';

interface EpisodeListProps {
  episodes: PodcastEpisode[];
  newestEpisode: PodcastEpisode;
  notice: ReactElement;
}

/** Features the episode in the player, or else the newest, above the others. */
export const EpisodeList = ({
  episodes,
  newestEpisode,
  notice,
}: EpisodeListProps): ReactElement => {
  const { podcast } = useAccount();
  const padding = useScreenPadding();
  const now = useNow();
  const { isRefreshing, onRefresh } = useRefreshControl(podcast.refresh);
  const featuredEpisode = usePlayback(
    state => episodes.find(({ id }) => isCurrentItem(state, 'episode', id)) ?? newestEpisode
  );
  const otherEpisodes = episodes.filter(episode => episode !== featuredEpisode);
  const listRef = useListScrollReset<PodcastEpisode>(featuredEpisode.id);

  return (
    <FlatList
      ref={listRef}
      data={otherEpisodes}
      initialNumToRender={5}
      windowSize={5}
      contentContainerStyle={[padding, styles.spaced]}
      refreshControl={<ThemedRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.spaced}>
          {notice}
          <FeaturedEpisode episode={featuredEpisode} now={now} />
          {otherEpisodes.length > 0 && (
            <SectionHeader
              title={featuredEpisode === newestEpisode ? 'Earlier episodes' : 'More episodes'}
            />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <Card>
          <EpisodeRow episode={item} now={now} />
        </Card>
      )}
    />
  );
};

const styles = StyleSheet.create({
  spaced: { gap: SPACING.md },
});
