import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../components/PressableArea';
import { Typography } from '../components/Typography';
import { useServices } from '../hooks/useServices';
import { MiniPlayer } from '../screens/player/MiniPlayer';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { ThemeProvider } from '../theme/ThemeProvider';
import { useTheme } from '../theme/useTheme';
import type { TabParams } from '../types/navigation';

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Course: BookOpen,
  Calendar: CalendarDays,
  Session: MessagesSquare,
  Diary: NotebookPen,
};

export const TabBar = ({ state, navigation, insets }: BottomTabBarProps): ReactElement => {
  const { haptics } = useServices();
  const { colors, isDark } = useTheme();
  const styles = useStyles();

  const selectTab = ({ key, name }: (typeof state.routes)[number]): void => {
    haptics.playLightImpact();
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <View>
      <MiniPlayer />
      {/* Five labels must fit a 320 pt screen, so they keep one size, as in the system's tab bars. */}
      <ThemeProvider preference={isDark ? 'dark' : 'light'} fontScale={1}>
        <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {state.routes.map((route, index) => {
            const isSelected = index === state.index;
            const color = isSelected ? 'primary' : 'textMuted';
            const Icon = TAB_ICONS[route.name as keyof TabParams];
            return (
              <PressableArea
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={isSelected}
                onPress={() => selectTab(route)}
                style={styles.tab}
              >
                <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                  <Icon size={22} color={colors[color]} />
                </View>
                <Typography
                  variant="caption"
                  weight={isSelected ? 'semibold' : 'medium'}
                  color={color}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.15}
                >
                  {route.name}
                </Typography>
              </PressableArea>
            );
          })}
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
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.group,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
