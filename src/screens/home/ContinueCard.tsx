import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GradientView } from '../../components/GradientView';
import { PressableArea } from '../../components/PressableArea';
import { Typography } from '../../components/Typography';
import { formatLessonDetails } from '../../domain/lessonLabels';
import { useCourses, useLessonLocation } from '../../hooks/useCourses';
import { useCurrentLesson, useLessonStatus } from '../../hooks/useLessonProgress';
import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/radii';
import { SHADOWS } from '../../theme/shadows';
import { SPACING } from '../../theme/spacing';
import { useTheme } from '../../theme/useTheme';
import { LessonTimeLeft } from './LessonTimeLeft';
import { NoLessonLeftCard } from './NoLessonLeftCard';

export const ContinueCard = (): ReactElement => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { items: courses = [] } = useCourses();
  const location = useLessonLocation(useCurrentLesson(courses)?.id);
  const status = useLessonStatus(location?.lesson.id ?? '');
  if (!location) return <NoLessonLeftCard courses={courses} />;

  const { course, module, lesson } = location;
  const isInProgress = status === 'inProgress' && !!lesson.videoUrl;
  const isFirstLesson = lesson === course.modules[0]?.lessons[0];
  const startHeading = isFirstLesson ? 'Start here' : 'Up next';
  const startAction = lesson.videoUrl ? 'Start' : 'Read';

  return (
    <PressableArea
      aria-label={`${isInProgress ? 'Continue' : startAction} lesson: ${lesson.title}`}
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id, shouldPlay: true })}
      style={styles.card}
    >
      <GradientView style={styles.content}>
        <Typography variant="overline" color="onFill">
          {isInProgress ? 'Continue learning' : startHeading}
        </Typography>
        <Typography variant="title" color="onFill">
          {lesson.title}
        </Typography>
        <Typography variant="secondary" weight="medium" color="onFill">
          {courses.length > 1 ? `${course.title}\u00a0· ${module.title}` : module.title}
        </Typography>
        <View style={styles.bottomLine}>
          <View style={styles.details}>
            {isInProgress && lesson.durationSec > 0 ? (
              <LessonTimeLeft lesson={lesson} />
            ) : (
              <Typography variant="caption" weight="semibold" color="onFill">
                {formatLessonDetails(location)}
              </Typography>
            )}
          </View>
          <View style={styles.playButton}>
            {lesson.videoUrl ? (
              <Play
                size={24}
                color={colors.gradientMiddle}
                fill={colors.gradientMiddle}
                style={styles.playIcon}
              />
            ) : (
              <BookOpen size={24} color={colors.gradientMiddle} />
            )}
          </View>
        </View>
      </GradientView>
    </PressableArea>
  );
};

const useStyles = createStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.gradientMiddle,
    borderRadius: RADII.group,
    boxShadow: SHADOWS.raised,
  },
  content: { gap: SPACING.xs, padding: SPACING.lg, borderRadius: RADII.group },
  bottomLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  details: { flex: 1 },
  playButton: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onFill,
    borderRadius: RADII.round,
    boxShadow: SHADOWS.dialog,
  },
  // A triangle looks centered only when it is shifted toward its tip.
  playIcon: { marginLeft: 2 },
}));
