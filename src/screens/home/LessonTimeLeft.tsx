import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ProgressBar } from '../../components/ProgressBar';
import { Typography } from '../../components/Typography';
import type { Lesson } from '../../domain/course';
import { formatVideoLength } from '../../domain/lessonLabels';
import { useAccount } from '../../hooks/useAccount';
import { SPACING } from '../../theme/spacing';

interface LessonTimeLeftProps {
  lesson: Lesson;
}

/** The only part of the continue card that renders again when playback saves a position. */
export const LessonTimeLeft = ({ lesson }: LessonTimeLeftProps): ReactElement => {
  const positionSec = useStore(
    useAccount().stores.progress,
    ({ records }) => records.get(lesson.id)?.positionSec ?? 0
  );

  return (
    <View style={styles.line}>
      <ProgressBar
        label="Lesson progress"
        progress={positionSec / lesson.durationSec}
        color="onFill"
        trackColor="onFillTrack"
        style={styles.bar}
      />
      <Typography variant="caption" weight="semibold" color="onFill" isTabular>
        {formatVideoLength(lesson.durationSec - positionSec)} left
      </Typography>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  bar: { flex: 1 },
});
