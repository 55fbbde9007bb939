import AudioLines from 'lucide-react-native/icons/audio-lines';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GradientView } from '../../components/GradientView';
import { IconButton } from '../../components/IconButton';
import { RidgeArtwork } from '../../components/RidgeArtwork';
import type { Lesson } from '../../domain/course';
import { getStartPositionSec } from '../../domain/playback';
import { useAccount } from '../../hooks/useAccount';
import { useNow } from '../../hooks/useNow';
import { usePlayback } from '../../hooks/usePlayback';
import { useRecordStore } from '../../hooks/useRecordStore';
import { createStyles } from '../../theme/createStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatClock } from '../../utils/formatText';
import { PlayButton } from './PlayButton';
import { PlayerLabel } from './PlayerLabel';

interface LessonPosterProps {
  lesson: Lesson;
  startSec: number | undefined;
}

/** Stands in for the video while the player holds another item. */
export const LessonPoster = ({ lesson, startSec }: LessonPosterProps): ReactElement => {
  const { playback, stores } = useAccount();
  const { colors } = useTheme();
  const styles = useStyles();
  const now = useNow();
  const playingTitle = usePlayback(state => (state.isPlaying ? state.item?.title : undefined));
  const saved = useRecordStore(stores.progress, state => state.records.get(lesson.id));
  const positionSec = startSec ?? getStartPositionSec(saved, lesson.durationSec, now);

  return (
    <GradientView style={styles.poster}>
      <View style={styles.start}>
        <View style={styles.artwork}>
          <RidgeArtwork seed={lesson.courseId} />
        </View>
        <View style={styles.overlay} />
        <PlayButton
          appearance="video"
          size={56}
          label="Play"
          isPlaying={false}
          onPress={() => playback.openLesson(lesson.id, { startSec, shouldPlay: true })}
        />
        <PlayerLabel color="onVideo">
          {positionSec > 0 ? `Continue from ${formatClock(positionSec)}` : 'Play this lesson'}
        </PlayerLabel>
      </View>
      {playingTitle !== undefined && (
        <View style={styles.nowPlaying}>
          <AudioLines size={18} color={colors.brand} />
          <PlayerLabel color="onVideo" style={styles.nowPlayingTitle}>
            Now playing: {playingTitle}
          </PlayerLabel>
          <IconButton
            icon={Pause}
            iconSize={18}
            color="onVideo"
            label={`Pause ${playingTitle}`}
            onPress={playback.pause}
          />
        </View>
      )}
    </GradientView>
  );
};

const useStyles = createStyles(({ colors }) => ({
  poster: { flex: 1 },
  start: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  // The artwork's own ratio, so that its sides are not cropped.
  artwork: { position: 'absolute', bottom: 0, width: '100%', aspectRatio: 3 },
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.videoOverlay },
  nowPlaying: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    backgroundColor: colors.onBrand,
  },
  nowPlayingTitle: { flex: 1 },
}));
