import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import type { Haptics } from '../../types/device';
import { runDetached } from '../../utils/runDetached';

export const createHaptics = (): Haptics => ({
  playLightImpact: () => runDetached('Haptic', impactAsync(ImpactFeedbackStyle.Light)),
  playSuccess: () => runDetached('Haptic', notificationAsync(NotificationFeedbackType.Success)),
});
