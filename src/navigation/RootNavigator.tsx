import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { EventScreen } from '../screens/calendar/EventScreen';
import { LessonSearchScreen } from '../screens/course/LessonSearchScreen';
import { DiaryAnswerScreen } from '../screens/diary/DiaryAnswerScreen';
import { LessonNoteScreen } from '../screens/diary/LessonNoteScreen';
import { DiaryEntryScreen } from '../screens/diary/DiaryEntryScreen';
import { DiaryScreen } from '../screens/diary/DiaryScreen';
import { DiarySearchScreen } from '../screens/diary/DiarySearchScreen';
import { WeeklyReviewScreen } from '../screens/diary/WeeklyReviewScreen';
import { DownloadsScreen } from '../screens/downloads/DownloadsScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { PodcastScreen } from '../screens/podcast/PodcastScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { SealCelebration } from '../screens/progress/SealCelebration';
import { PromptScreen } from '../screens/prompt/PromptScreen';
import { AddSessionScreen } from '../screens/session/AddSessionScreen';
import { LiveSessionScreen } from '../screens/session/LiveSessionScreen';
import { SessionDebriefScreen } from '../screens/session/SessionDebriefScreen';
import { SessionDetailScreen } from '../screens/session/SessionDetailScreen';
import { SessionHistoryScreen } from '../screens/session/SessionHistoryScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useTheme } from '../theme/useTheme';
import type { StackParams } from '../types/navigation';
import { MainRoute } from './MainRoute';
import { NotificationRouter } from './NotificationRouter';

export interface InitialRoute {
  name: keyof StackParams;
  params?: object;
}

interface RootNavigatorProps {
  initialRoutes: InitialRoute[];
}

const Stack = createNativeStackNavigator<StackParams>();

export const RootNavigator = ({ initialRoutes }: RootNavigatorProps): ReactElement => {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark]
  );

  return (
    <NavigationContainer
      theme={theme}
      initialState={{ routes: initialRoutes }}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainRoute} />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="LessonSearch" component={LessonSearchScreen} />
        <Stack.Screen name="Downloads" component={DownloadsScreen} />
        <Stack.Screen name="Podcast" component={PodcastScreen} />
        <Stack.Screen name="Event" component={EventScreen} />
        <Stack.Screen name="Prompt" component={PromptScreen} />
        <Stack.Screen name="LiveSession" component={LiveSessionScreen} />
        <Stack.Screen name="SessionDebrief" component={SessionDebriefScreen} />
        <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
        <Stack.Screen name="SessionHistory" component={SessionHistoryScreen} />
        <Stack.Screen name="AddSession" component={AddSessionScreen} />
        <Stack.Screen name="StandaloneDiary" component={DiaryScreen} />
        <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
        <Stack.Screen name="DiaryAnswer" component={DiaryAnswerScreen} />
        <Stack.Screen name="LessonNote" component={LessonNoteScreen} />
        <Stack.Screen name="DiarySearch" component={DiarySearchScreen} />
        <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
      {isReady && <NotificationRouter />}
      {isReady && <SealCelebration />}
    </NavigationContainer>
  );
};
