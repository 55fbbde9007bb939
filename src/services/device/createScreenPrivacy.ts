import type { ScreenPrivacy } from '../../types/biometrics';

export const createScreenPrivacy = (): ScreenPrivacy => ({});
