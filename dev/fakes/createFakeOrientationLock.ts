import type { OrientationLock } from '../../src/types/player';

export const createFakeOrientationLock = (): OrientationLock => ({});
