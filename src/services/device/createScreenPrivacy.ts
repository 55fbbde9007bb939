import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '../../types/biometrics';

const FULL_BLUR = 1;

export const createScreenPrivacy = (): ScreenPrivacy => ({
  setEnabled: isEnabled => {
    if (Platform.OS === 'android') {
      return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return isEnabled
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
});
