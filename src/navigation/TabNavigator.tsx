import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo, type ReactElement } from 'react';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { CourseScreen } from '../screens/course/CourseScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SessionScreen } from '../screens/session/SessionScreen';
import type { TabParams } from '../types/navigation';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export const TabNavigator = memo(function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Course" component={CourseScreen} />
      <Tabs.Screen name="Calendar" component={CalendarScreen} />
      <Tabs.Screen name="Session" component={SessionScreen} />
      <Tabs.Screen name="Diary" component={DiaryScreen} />
    </Tabs.Navigator>
  );
});
