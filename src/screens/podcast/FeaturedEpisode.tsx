import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { NoticeStrip } from '../../components/NoticeStrip';
import { Typography } from '../../components/Typography';
import type { PodcastEpisode } from '../../domain/contentDocuments';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { isCurrentItem } from '../../services/playback/playbackState';
import { SPACING } from '../../theme/spacing';
import { getFailureMessage } from '../player/failureMessages';
import { PlaybackOptions } from '../player/PlaybackOptions';
import { SeekBar } from '../player/SeekBar';
import { TransportButtons } from '../player/TransportButtons';
import { PodcastArtwork } from './PodcastArtwork';
import { useEpisodeStatus } from './useEpisodeStatus';

interface FeaturedEpisodeProps {
  episode: PodcastEpisode;
  now: number;
}

export const FeaturedEpisode = ({ episode, now }: FeaturedEpisodeProps): ReactElement => {
  const { playback } = useAccount();
  const { isNew, detail } = useEpisodeStatus(episode, now);
  const isInPlayer = usePlayback(state => isCurrentItem(state, 'episode', episode.id));
  const isOffline = usePlayback(state => state.status === 'offline');
  const failureMessage = usePlayback(getFailureMessage);

  return (
    <Card>
      <View style={styles.summary}>
        <PodcastArtwork size={128} />
        <View style={styles.texts}>
          {isNew && (
            <Typography variant="overline" color="accent" align="center">
              New episode
            </Typography>
          )}
          <Typography role="heading" variant="title" align="center">
            {episode.title}
          </Typography>
          <Typography variant="secondary" color="textMuted" align="center">
            {detail}
          </Typography>
        </View>
      </View>
      {!isInPlayer && (
        <Button icon={Play} label="Play episode" onPress={() => playback.playEpisode(episode)} />
      )}
      {isInPlayer && failureMessage !== undefined && (
        <NoticeStrip
          tone={isOffline ? 'neutral' : 'warning'}
          message={failureMessage}
          actionLabel="Try again"
          onAction={playback.play}
        />
      )}
      {isInPlayer && failureMessage === undefined && (
        <View style={styles.controls}>
          <SeekBar appearance="surface" />
          <TransportButtons appearance="surface" />
          <PlaybackOptions appearance="surface" />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.lg, paddingTop: SPACING.sm },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  controls: { gap: SPACING.xs, marginBottom: -SPACING.sm },
});
