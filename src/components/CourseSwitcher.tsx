import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCourses, useSelectedCourse } from '../hooks/useCourses';
import { useChangeSettings } from '../hooks/useSettings';
import { SPACING } from '../theme/spacing';
import { Chip } from './Chip';

/** One chip per purchased course. Nothing with a single course. */
export const CourseSwitcher = (): ReactElement | null => {
  const { items: courses = [] } = useCourses();
  const selectedCourse = useSelectedCourse();
  const changeSettings = useChangeSettings();
  if (courses.length < 2) return null;

  return (
    <View role="radiogroup" aria-label="Your courses" style={styles.chips}>
      {courses.map(course => (
        <Chip
          key={course.id}
          role="radio"
          label={course.title}
          isSelected={course.id === selectedCourse?.id}
          onPress={() => changeSettings({ selectedCourseId: course.id })}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // The chips wrap, so that the selected one is never scrolled out of view.
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
