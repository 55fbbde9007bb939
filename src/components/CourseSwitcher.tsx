import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useCourses, useSelectedCourse } from '../hooks/useCourses';
import { useChangeSettings } from '../hooks/useSettings';
import { GUTTER, SPACING } from '../theme/spacing';
import { Chip } from './Chip';

/** One chip per purchased course, for content inside the gutter. Nothing with a single course. */
export const CourseSwitcher = (): ReactElement | null => {
  const { items: courses = [] } = useCourses();
  const selectedCourse = useSelectedCourse();
  const changeSettings = useChangeSettings();
  if (courses.length < 2) return null;

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Your courses"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {courses.map(course => (
        <Chip
          key={course.id}
          role="radio"
          label={course.title}
          isSelected={course.id === selectedCourse?.id}
          onPress={() => changeSettings({ selectedCourseId: course.id })}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  chips: { gap: SPACING.sm, paddingHorizontal: GUTTER },
});
