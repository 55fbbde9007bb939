import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { PressableArea } from '../components/PressableArea';
import { Typography } from '../components/Typography';
import { useServices } from '../hooks/useServices';
import { createStyles } from '../theme/createStyles';
import { RADII } from '../theme/radii';
import { SPACING } from '../theme/spacing';
import { useTheme } from '../theme/useTheme';
import type { TabParams } from '../types/navigation';

interface TabButtonProps {
  name: keyof TabParams;
  routeKey: string;
  isSelected: boolean;
  navigation: BottomTabBarProps['navigation'];
}

const TAB_ICONS: Record<keyof TabParams, LucideIcon> = {
  Home: House,
  Course: BookOpen,
  Calendar: CalendarDays,
  Session: MessagesSquare,
  Diary: NotebookPen,
};

export const TabButton = memo(function TabButton({
  name,
  routeKey,
  isSelected,
  navigation,
}: TabButtonProps): ReactElement {
  const { haptics } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  const Icon = TAB_ICONS[name];

  const selectTab = (): void => {
    haptics.playLightImpact();
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  };

  return (
    <PressableArea
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={selectTab}
      style={styles.tab}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon size={22} color={colors[color]} />
      </View>
      <Typography
        variant="caption"
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {name}
      </Typography>
    </PressableArea>
  );
});

const useStyles = createStyles(({ colors }) => ({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.group,
  },
  selectedIndicator: { backgroundColor: colors.primaryTint },
}));
