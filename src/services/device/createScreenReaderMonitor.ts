import { AccessibilityInfo } from 'react-native';
import type { ScreenReaderMonitor } from '../../types/player';

export const createScreenReaderMonitor = (): ScreenReaderMonitor => ({
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  subscribe: listener => {
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
});
