import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import type { NoticeTone } from './noticeIcons';

export function showToast(message: string, tone: NoticeTone = 'neutral'): void {
  Toast.show({ text1: message, props: { tone } });
  AccessibilityInfo.announceForAccessibility(message);
}
