import type { ReactElement } from 'react';
import { useCourses } from '../hooks/useCourses';
import { FirstLoadScreen } from '../screens/auth/FirstLoadScreen';
import { NoTrainingScreen } from '../screens/auth/NoTrainingScreen';
import { TabNavigator } from './TabNavigator';

export const MainRoute = (): ReactElement => {
  const { items: courses, hasFailed } = useCourses();
  if (!courses) return <FirstLoadScreen hasFailed={hasFailed} />;
  return courses.length > 0 ? <TabNavigator /> : <NoTrainingScreen />;
};
