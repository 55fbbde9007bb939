import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Typography } from '../../components/Typography';
import type { DownloadSummary } from '../../domain/download';
import { useCourses } from '../../hooks/useCourses';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/spacing';
import { TONES } from '../../theme/tones';
import { formatBytes } from '../../utils/formatBytes';
import { formatCount } from '../../utils/formatText';
import { describeDownload } from '../downloads/describeDownload';
import { DownloadControl } from '../downloads/DownloadControl';
import { DownloadStateIcon } from '../downloads/DownloadStateIcon';

interface ModuleDownloadActionProps {
  moduleId: string;
  lessonIds: string[];
}

const getActionText = (summary: DownloadSummary, lessonCount: number): string => {
  const { state, missingCount, doneCount, bytesTotal } = summary;
  if (missingCount === lessonCount) return 'Download module';
  if (state === 'none') return `Download ${formatCount(missingCount, 'more lesson')}`;
  const { label } = describeDownload(summary);
  if (state !== 'done') return `${label} · ${doneCount} of ${lessonCount} done`;
  return bytesTotal > 0 ? `${label} · ${formatBytes(bytesTotal)}` : label;
};

export const ModuleDownloadAction = ({
  moduleId,
  lessonIds,
}: ModuleDownloadActionProps): ReactElement | null => {
  const module = useCourses()
    .items?.flatMap(course => course.modules)
    .find(({ id }) => id === moduleId);
  const summary = useDownloadSummary(lessonIds);
  if (!module || lessonIds.length === 0) return null;

  return (
    <DownloadControl
      unit="Module"
      title={module.title}
      lessonIds={lessonIds}
      summary={summary}
      style={styles.control}
    >
      <DownloadStateIcon lessonIds={lessonIds} summary={summary} size={18} />
      <Typography
        variant="secondary"
        weight="semibold"
        color={TONES[describeDownload(summary).tone].foreground}
        style={styles.label}
      >
        {getActionText(summary, lessonIds.length)}
      </Typography>
    </DownloadControl>
  );
};

const styles = StyleSheet.create({
  control: {
    minHeight: MIN_TOUCH_SIZE + SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
