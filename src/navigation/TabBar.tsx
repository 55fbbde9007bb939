import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MiniPlayer } from '../screens/player/MiniPlayer';
import { createStyles } from '../theme/createStyles';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useTheme } from '../theme/useTheme';
import type { TabParams } from '../types/navigation';
import { TabButton } from './TabButton';
import { useScreenPreloading } from './useScreenPreloading';

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { isDark } = useTheme();
  const styles = useStyles();
  useScreenPreloading(navigation);

  return (
    <View>
      <MiniPlayer />
      {/* Five labels must fit a 320 pt screen, so they keep one size, as in the system's tab bars. */}
      <ThemeProvider preference={isDark ? 'dark' : 'light'} fontScale={1}>
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {state.routes.map((route, index) => (
            <TabButton
              key={route.key}
              name={route.name as keyof TabParams}
              routeKey={route.key}
              isSelected={index === state.index}
              navigation={navigation}
            />
          ))}
        </View>
      </ThemeProvider>
    </View>
  );
};

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
