import type { ScreenPrivacy } from '../../src/types/biometrics';

export const createFakeScreenPrivacy = (): ScreenPrivacy => ({});
