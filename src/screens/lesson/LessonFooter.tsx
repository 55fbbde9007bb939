import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Typography } from '../../components/Typography';
import type { LessonLocation } from '../../domain/course';
import { useAccount } from '../../hooks/useAccount';
import { useLessonStatus } from '../../hooks/useLessonProgress';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { BUTTON_HEIGHT, SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';

interface LessonFooterProps {
  location: LessonLocation;
  onLessonChange: (lessonId: string) => void;
}

/** The window width, divided by the font scale, at which two labeled buttons fit in one row. */
const MIN_LABELED_WIDTH = 340;

export const LessonFooter = ({ location, onLessonChange }: LessonFooterProps): ReactElement => {
  const { lesson, nextLesson } = location;
  const navigation = useNavigation();
  const { playback, progressSync, services } = useAccount();
  const { colors, fontScale } = useTheme();
  const window = useWindowDimensions();
  const styles = useStyles();
  const isCompleted = useLessonStatus(lesson.id) === 'completed';
  const isCompact = window.width / (fontScale * window.fontScale) < MIN_LABELED_WIDTH;

  const markComplete = (): void => {
    progressSync.markComplete(lesson.id);
    services.haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility('Lesson completed');
  };

  const openNextLesson = (nextLessonId: string): void => {
    playback.skipToNextLesson(lesson.id);
    onLessonChange(nextLessonId);
  };

  const renderNextButton = (nextLessonId: string): ReactElement =>
    isCompact ? (
      <IconButton
        variant="surface"
        icon={ArrowRight}
        label="Next lesson"
        onPress={() => openNextLesson(nextLessonId)}
        style={styles.compactButton}
      />
    ) : (
      <Button
        variant={isCompleted ? 'primary' : 'secondary'}
        label={isCompleted ? 'Next lesson' : 'Next'}
        aria-label="Next lesson"
        icon={ArrowRight}
        iconPosition="trailing"
        onPress={() => openNextLesson(nextLessonId)}
      />
    );

  return (
    <View style={styles.row}>
      {isCompleted ? (
        <View style={styles.completed}>
          <CircleCheck size={20} color={colors.success} />
          <Typography variant="cardTitle" color="success" style={styles.completedLabel}>
            Completed
          </Typography>
        </View>
      ) : (
        <Button
          label="Mark complete"
          icon={isCompact ? undefined : Check}
          onPress={markComplete}
          style={styles.mainButton}
        />
      )}
      {nextLesson && renderNextButton(nextLesson.id)}
      {!nextLesson && isCompleted && (
        <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
      )}
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  mainButton: { flex: 1 },
  compactButton: { width: 52, height: 'auto', borderRadius: RADII.card },
  completed: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.successTint,
    borderRadius: RADII.card,
  },
  completedLabel: { flexShrink: 1 },
}));
