import type { OrientationLock } from '../../src/types/player';

export interface FakeOrientationLock extends OrientationLock {
  orientation: 'portrait' | 'landscape';
}

export const createFakeOrientationLock = (): FakeOrientationLock => {
  const orientationLock: FakeOrientationLock = {
    orientation: 'portrait',
    lock: async orientation => {
      orientationLock.orientation = orientation;
    },
  };
  return orientationLock;
};
