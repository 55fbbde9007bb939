import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bottom safe-area inset that a screen must keep clear: 0 above the tab bar, which covers it. */
export function useBottomInset(): number {
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  return isInTab ? 0 : bottom;
}
