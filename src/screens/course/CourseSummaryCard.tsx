import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { GradientView } from '../../components/GradientView';
import { ProgressRing } from '../../components/ProgressRing';
import { RidgeArtwork } from '../../components/RidgeArtwork';
import { Typography } from '../../components/Typography';
import type { Course, Lesson } from '../../domain/course';
import { listLessons } from '../../domain/course';
import { sumDurationSec } from '../../domain/courseProgress';
import { formatVideoLength, joinDetails } from '../../domain/lessonLabels';
import { useCompletedLessonCount, useLessonStatus } from '../../hooks/useLessonProgress';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { formatCount } from '../../utils/formatText';

interface CourseSummaryCardProps {
  course: Course;
  currentLesson: Lesson | undefined;
}

export const CourseSummaryCard = memo(function CourseSummaryCard({
  course,
  currentLesson,
}: CourseSummaryCardProps): ReactElement {
  const navigation = useNavigation();
  const { fontScale } = useTheme();
  const lessons = useMemo(() => listLessons(course), [course]);
  const completedCount = useCompletedLessonCount(lessons);
  const currentStatus = useLessonStatus(currentLesson?.id ?? '');
  const progress = completedCount / lessons.length;
  const durationSec = sumDurationSec(lessons);
  const isStarted = completedCount > 0 || currentStatus === 'inProgress';
  const moduleCount = Math.max(course.moduleCount, course.modules.length);

  return (
    <Card isPadded={false}>
      <GradientView style={styles.artwork}>
        <RidgeArtwork seed={course.id} />
      </GradientView>
      <View style={styles.content}>
        <View style={styles.titles}>
          <Typography role="heading" variant="title">
            {course.title}
          </Typography>
          {course.summary ? <Typography variant="secondary">{course.summary}</Typography> : null}
        </View>
        {lessons.length > 0 && (
          <View style={styles.progress}>
            <ProgressRing
              label="Course progress"
              progress={progress}
              size={Math.round(52 * Math.max(1, fontScale))}
              strokeWidth={5}
              color={progress === 1 ? 'success' : 'primary'}
            >
              <Typography variant="caption" weight="bold" color="text" maxFontSizeMultiplier={1}>
                {Math.floor((100 * completedCount) / lessons.length)}%
              </Typography>
            </ProgressRing>
            <View style={styles.counts}>
              <Typography variant="row">
                {completedCount} of {formatCount(lessons.length, 'lesson')} completed
              </Typography>
              <Typography variant="secondary" color="textMuted">
                {joinDetails([
                  formatCount(moduleCount, 'module'),
                  durationSec > 0 && formatVideoLength(durationSec),
                ])}
              </Typography>
            </View>
          </View>
        )}
        {currentLesson && (
          <Button
            label={isStarted ? 'Continue course' : 'Start course'}
            icon={currentLesson.videoUrl ? Play : BookOpen}
            onPress={() =>
              navigation.navigate('Lesson', { lessonId: currentLesson.id, shouldPlay: true })
            }
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  artwork: { aspectRatio: 360 / 92 },
  content: { gap: SPACING.md, padding: SPACING.lg },
  titles: { gap: SPACING.xs },
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  counts: { flex: 1, gap: 2 },
});
