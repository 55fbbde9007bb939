import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import type { Lesson } from '../../domain/course';
import { formatLessonLength, joinDetails } from '../../domain/lessonLabels';
import { useLessonStatus } from '../../hooks/useLessonProgress';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/spacing';
import { formatCount } from '../../utils/formatText';
import { LessonDownloadIndicator } from './LessonDownloadIndicator';
import { LessonStatusMark } from './LessonStatusMark';

interface LessonRowProps {
  lesson: Lesson;
  lessonNumber: number;
  isCurrent: boolean;
}

const STATUS_LABELS = { notStarted: undefined, inProgress: 'In progress', completed: 'Completed' };

export const LessonRow = memo(function LessonRow({
  lesson,
  lessonNumber,
  isCurrent,
}: LessonRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const status = useLessonStatus(lesson.id);
  const statusLabel = STATUS_LABELS[status] ?? (isCurrent ? 'Up next' : undefined);
  const length = formatLessonLength(lesson);
  const attachmentCount = lesson.attachments.length;
  const details = [
    status !== 'completed' && statusLabel,
    length,
    attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
  ];

  return (
    <View style={[styles.row, isCurrent && styles.currentRow]}>
      {isCurrent && <View style={styles.currentEdge} />}
      <PressableArea
        aria-label={[lesson.title, length, statusLabel].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        style={styles.button}
      >
        <LessonStatusMark status={status} lessonNumber={lessonNumber} />
        <View style={styles.texts}>
          <Typography variant="row" weight={isCurrent ? 'semibold' : 'medium'}>
            {lesson.title}
          </Typography>
          <Typography variant="caption" color={isCurrent ? 'primary' : 'textMuted'}>
            {joinDetails(details)}
          </Typography>
        </View>
      </PressableArea>
      <LessonDownloadIndicator lessonId={lesson.id} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    backgroundColor: colors.surface,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  currentEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 4,
    backgroundColor: colors.brand,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
  texts: { flex: 1, gap: 2 },
}));
