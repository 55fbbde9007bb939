import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactElement, useMemo, useState } from 'react';
import { SealCelebration } from '../screens/progress/SealCelebration';
import { useTheme } from '../theme/useTheme';
import type { StackParams } from '../types/navigation';
import { MainRoute } from './MainRoute';
import { NotificationRouter } from './NotificationRouter';
import { STACK_SCREEN_LOADERS } from './screenLoaders';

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
        {Object.entries(STACK_SCREEN_LOADERS).map(([name, loadScreen]) => (
          <Stack.Screen key={name} name={name as keyof StackParams} getComponent={loadScreen} />
        ))}
      </Stack.Navigator>
      {isReady && <NotificationRouter />}
      {isReady && <SealCelebration />}
    </NavigationContainer>
  );
};
