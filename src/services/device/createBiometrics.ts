import type { Biometrics } from '../../types/biometrics';

export const createBiometrics = (): Biometrics => ({});
