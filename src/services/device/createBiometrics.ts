import { authenticateAsync } from 'expo-local-authentication';
import type { Biometrics } from '../../types/biometrics';
import { logWarning } from '../../utils/logWarning';

// Android's and iOS's codes for a phone without a screen lock.
const NO_PASSCODE_ERRORS = ['not_enrolled', 'passcode_not_set'];

export const createBiometrics = (): Biometrics => ({
  authenticate: async reason => {
    try {
      const result = await authenticateAsync({ promptMessage: reason });
      if (result.success) return 'success';
      return NO_PASSCODE_ERRORS.includes(result.error) ? 'noPasscode' : 'failure';
    } catch (error) {
      logWarning('authenticateAsync failed', error);
      return 'failure';
    }
  },
});
