import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/Tag';
import { Typography } from '../../components/Typography';
import type { PodcastEpisode } from '../../domain/contentDocuments';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { isCurrentItem, isWaitingForMedia } from '../../services/playback/playbackState';
import { SPACING } from '../../theme/spacing';
import { PlayButton } from '../player/PlayButton';
import { useEpisodeStatus } from './useEpisodeStatus';

interface EpisodeRowProps {
  episode: PodcastEpisode;
  now: number;
  artwork?: ReactNode;
}

export const EpisodeRow = ({ episode, now, artwork }: EpisodeRowProps): ReactElement => {
  const { playback } = useAccount();
  const { isNew, detail } = useEpisodeStatus(episode, now);
  const isPlaying = usePlayback(
    state => state.isPlaying && isCurrentItem(state, 'episode', episode.id)
  );
  const isWaiting = usePlayback(state => isPlaying && isWaitingForMedia(state));

  return (
    <View style={styles.row}>
      {artwork}
      <View style={styles.texts}>
        <Typography variant="row">{episode.title}</Typography>
        <View style={styles.details}>
          {isNew && <Tag tone="accent" label="New" />}
          <Typography variant="caption">{detail}</Typography>
        </View>
      </View>
      <PlayButton
        label={`${isPlaying ? 'Pause' : 'Play'} ${episode.title}`}
        isPlaying={isPlaying}
        isWaiting={isWaiting}
        onPress={isPlaying ? playback.pause : () => playback.playEpisode(episode)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
});
