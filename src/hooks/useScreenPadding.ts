import type { ViewStyle } from 'react-native';
import { GUTTER, SPACING } from '../theme/spacing';
import { useBottomInset } from './useBottomInset';

const FLOATING_BUTTON_CLEARANCE = 64;

/** The padding of `Screen` content, for the `contentContainerStyle` of a virtualized list. */
export function useScreenPadding({ hasFloatingButton = false } = {}): ViewStyle {
  const bottomInset = useBottomInset();
  return {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: bottomInset + SPACING.xxl + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : 0),
  };
}
