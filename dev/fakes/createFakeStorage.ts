import type { KeyValueStorage } from '../../src/types/device';

/** Android writes a larger value, but cannot read it again. */
const MAX_VALUE_LENGTH = 2 * 1024 * 1024;

export interface FakeStorage extends KeyValueStorage {
  faults: { isDiskFull: boolean; areReadsFailing: boolean };
}

/** Adds a phone's limits and faults to `storage`. */
export const createFakeStorage = (storage: KeyValueStorage): FakeStorage => {
  const faults = { isDiskFull: false, areReadsFailing: false };

  return {
    ...storage,
    faults,
    multiGet: async keys => {
      if (faults.areReadsFailing) throw new Error('disk I/O error');
      const entries = await storage.multiGet(keys);
      if (entries.some(([, value]) => value !== null && value.length > MAX_VALUE_LENGTH)) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return entries;
    },
    multiSet: async entries => {
      if (faults.isDiskFull) throw new Error('database or disk is full');
      await storage.multiSet(entries);
    },
  };
};
