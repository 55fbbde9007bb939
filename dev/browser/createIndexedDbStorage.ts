import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/types/device';

/** The browser's AsyncStorage holds only 5 MB. */
export const createIndexedDbStorage = (): KeyValueStorage => {
  const store = createStore('waymark-storage', 'records');

  return {
    getAllKeys: () => keys<string>(store),
    multiGet: async requestedKeys => {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: entries => setMany(entries, store),
    multiRemove: removedKeys => delMany([...removedKeys], store),
  };
};
