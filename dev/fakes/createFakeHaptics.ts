import type { Haptics } from '../../src/types/device';

export interface FakeHaptics extends Haptics {
  played: ('lightImpact' | 'success')[];
}

export const createFakeHaptics = (): FakeHaptics => {
  const played: FakeHaptics['played'] = [];
  return {
    played,
    playLightImpact: () => void played.push('lightImpact'),
    playSuccess: () => void played.push('success'),
  };
};
