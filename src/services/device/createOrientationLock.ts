import type { OrientationLock } from '../../types/player';

export const createOrientationLock = (): OrientationLock => ({});
