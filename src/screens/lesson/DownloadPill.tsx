import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components/Typography';
import { useLessonLocation } from '../../hooks/useCourses';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { RADII } from '../../theme/radii';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { TONES } from '../../theme/tones';
import { useTheme } from '../../theme/useTheme';
import { describeDownload } from '../downloads/describeDownload';
import { DownloadControl } from '../downloads/DownloadControl';
import { DownloadPercent } from '../downloads/DownloadPercent';
import { DownloadStateIcon } from '../downloads/DownloadStateIcon';

interface DownloadPillProps {
  lessonId: string;
}

export const DownloadPill = ({ lessonId }: DownloadPillProps): ReactElement | null => {
  const { colors } = useTheme();
  const lessonIds = [lessonId];
  const lesson = useLessonLocation(lessonId)?.lesson;
  const summary = useDownloadSummary(lessonIds);
  if (!lesson) return null;

  const { label, tone } = describeDownload(summary);
  const { foreground, background } = TONES[tone];

  return (
    <DownloadControl
      unit="Lesson"
      title={lesson.title}
      lessonIds={lessonIds}
      summary={summary}
      style={[styles.pill, { backgroundColor: colors[background] }]}
    >
      <DownloadStateIcon lessonIds={lessonIds} summary={summary} size={18} />
      <Typography variant="secondary" weight="semibold" color={foreground} style={styles.label}>
        {label}
      </Typography>
      {summary.state === 'downloading' && <DownloadPercent lessonIds={lessonIds} />}
    </DownloadControl>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
});
