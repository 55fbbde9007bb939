import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableArea } from '../components/PressableArea';
import { Typography } from '../components/Typography';
import { useServices } from '../hooks/useServices';
import { SPACING } from '../theme/spacing';
import type { TabParams } from '../types/navigation';
import { TabIcon } from './TabIcon';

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
      // Keeps the covered icon from showing through at the pressed opacity on Android.
      needsOffscreenAlphaCompositing
      style={styles.tab}
    >
      <TabIcon icon={TAB_ICONS[name]} isSelected={isSelected} />
      <Typography
        variant="caption"
        weight="semibold"
        color={isSelected ? 'primary' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {name}
      </Typography>
    </PressableArea>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});
