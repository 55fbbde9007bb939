import { useNavigation } from '@react-navigation/native';
import MonitorPlay from 'lucide-react-native/icons/monitor-play';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import { useAccount } from '../../hooks/useAccount';
import { usePlayback } from '../../hooks/usePlayback';
import { isWaitingForMedia } from '../../services/playback/playbackState';
import { createStyles } from '../../theme/createStyles';
import { GUTTER, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { PodcastArtwork } from '../podcast/PodcastArtwork';
import { getFailureMessage } from './failureMessages';
import { MiniPlayerProgress } from './MiniPlayerProgress';
import { PlayButton } from './PlayButton';

const ARTWORK_SIZE = 40;

export const MiniPlayer = memo(function MiniPlayer(): ReactElement | null {
  const { playback } = useAccount();
  const navigation = useNavigation();
  const { isNarrow } = useTheme();
  const styles = useStyles();
  const item = usePlayback(state => (state.hasStarted ? state.item : undefined));
  const isPlaying = usePlayback(state => state.isPlaying);
  const isWaiting = usePlayback(isWaitingForMedia);
  const failureMessage = usePlayback(getFailureMessage);
  if (!item) return null;

  const isLesson = item.kind === 'lesson';
  const detail = failureMessage ?? item.subtitle;
  const openItem = (): void =>
    isLesson
      ? navigation.navigate('Lesson', { lessonId: item.id })
      : navigation.navigate('Podcast');

  return (
    <View role="group" aria-label="Mini player" style={styles.container}>
      <MiniPlayerProgress />
      <View style={styles.row}>
        <PressableArea
          aria-label={`Open ${item.title}, ${detail}`}
          onPress={openItem}
          style={styles.summary}
        >
          {!isNarrow && isLesson && <IconTile icon={MonitorPlay} size={ARTWORK_SIZE} />}
          {!isNarrow && !isLesson && <PodcastArtwork size={ARTWORK_SIZE} />}
          <View style={styles.texts}>
            <Typography variant="row" numberOfLines={1}>
              {item.title}
            </Typography>
            <Typography
              variant="caption"
              color={failureMessage ? 'text' : 'textMuted'}
              numberOfLines={failureMessage ? 3 : 1}
            >
              {detail}
            </Typography>
          </View>
        </PressableArea>
        <PlayButton
          label={isPlaying ? 'Pause playback' : 'Resume playback'}
          isPlaying={isPlaying}
          isWaiting={isWaiting}
          onPress={isPlaying ? playback.pause : playback.play}
        />
        <IconButton
          icon={X}
          iconSize={20}
          color="textMuted"
          label="Close player"
          onPress={playback.stop}
        />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  container: { backgroundColor: colors.surface },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: GUTTER,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
}));
