import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLessonLocation } from '../../hooks/useCourses';
import { useDownloadSummary } from '../../hooks/useDownloadSummary';
import { MIN_TOUCH_SIZE } from '../../theme/spacing';
import { DownloadControl } from '../downloads/DownloadControl';
import { DownloadStateIcon } from '../downloads/DownloadStateIcon';

interface LessonDownloadIndicatorProps {
  lessonId: string;
}

export const LessonDownloadIndicator = ({
  lessonId,
}: LessonDownloadIndicatorProps): ReactElement | null => {
  const lessonIds = [lessonId];
  const lesson = useLessonLocation(lessonId)?.lesson;
  const summary = useDownloadSummary(lessonIds);
  if (!lesson) return null;

  return (
    <DownloadControl
      unit="Lesson"
      title={lesson.title}
      lessonIds={lessonIds}
      summary={summary}
      style={styles.control}
    >
      <DownloadStateIcon lessonIds={lessonIds} summary={summary} size={20} />
    </DownloadControl>
  );
};

const styles = StyleSheet.create({
  control: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
