import type { KeepAwake } from '../../src/types/device';

export interface FakeKeepAwake extends KeepAwake {
  activeTags: Set<string>;
}

export const createFakeKeepAwake = (): FakeKeepAwake => {
  const activeTags = new Set<string>();
  return {
    activeTags,
    activate: async tag => void activeTags.add(tag),
    deactivate: async tag => void activeTags.delete(tag),
  };
};
