import { lockAsync, OrientationLock as NativeLock } from 'expo-screen-orientation';
import type { OrientationLock } from '../../types/player';

export const createOrientationLock = (): OrientationLock => ({
  lock: orientation =>
    lockAsync(orientation === 'landscape' ? NativeLock.LANDSCAPE : NativeLock.PORTRAIT_UP),
});
