import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useSelectedCourse } from '../../hooks/useCourses';
import { CourseOutline } from './CourseOutline';

export const CourseScreen = (): ReactElement => {
  const navigation = useNavigation();
  const course = useSelectedCourse();

  const actions = (
    <>
      <IconButton
        variant="surface"
        icon={Search}
        label="Search lessons"
        onPress={() => navigation.navigate('LessonSearch')}
      />
      <IconButton
        variant="surface"
        icon={Download}
        label="Downloads"
        onPress={() => navigation.navigate('Downloads')}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title="Course" actions={actions} />}
      isScrollable={false}
      isPadded={false}
    >
      {course && <CourseOutline course={course} />}
    </Screen>
  );
};
