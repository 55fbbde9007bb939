import type { Biometrics } from '../../src/types/biometrics';
import type { FakeAppState } from './createFakeAppState';

export const createFakeBiometrics = (_appState: FakeAppState): Biometrics => ({});
