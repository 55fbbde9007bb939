import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../types/device';
import { logWarning } from '../utils/logWarning';
import type { RecordSchema } from './recordEncoding';
import { decodeRecord, encodeRecord } from './recordEncoding';

/** AsyncStorage removes duplicate keys from a `multiGet` in quadratic time, on the JS thread. */
const READ_BATCH_SIZE = 500;

type RecordEntries = Iterable<readonly [string, unknown]>;

/** One account's records, each under the key `waymark/<uid>/<collection>/<id>`. */
export interface AccountStorage {
  /** Leaves out ids that are absent or unreadable. Without `ids`, reads the whole collection. */
  read<Data>(
    collection: string,
    schema: RecordSchema<Data>,
    ids?: string[]
  ): Promise<Map<string, Data>>;
  listIds(collection: string): Promise<string[]>;
  write(collection: string, records: RecordEntries): Promise<void>;
  /** One storage call, so that the records are stored, and retried after a failure, together. */
  writeCollections(recordsByCollection: Record<string, RecordEntries>): Promise<void>;
  remove(collection: string, ids: string[]): Promise<void>;
  writeStatus: StoreApi<{ hasFailedWrites: boolean }>;
  retryFailedWrites(): Promise<void>;
  /** Deletes every record, and ignores later writes so that none comes back. */
  wipe(): Promise<void>;
}

export const createAccountStorage = (storage: KeyValueStorage, uid: string): AccountStorage => {
  const accountPrefix = `waymark/${encodeURIComponent(uid)}/`;
  const writeStatus = createStore(() => ({ hasFailedWrites: false }));
  const unsavedValues = new Map<string, string>();
  const unreadableValues = new Map<string, string>();
  let pendingKeyListing: Promise<readonly string[]> | undefined;
  let isWiped = false;

  const getKey = (collection: string, id: string): string => `${accountPrefix}${collection}/${id}`;

  // Stores that load together share one listing, which is slow with thousands of keys.
  const listKeys = (): Promise<readonly string[]> =>
    (pendingKeyListing ??= storage.getAllKeys().finally(() => (pendingKeyListing = undefined)));

  const listIds = async (collection: string): Promise<string[]> => {
    const prefix = getKey(collection, '');
    const keys = [...(await listKeys()), ...unsavedValues.keys()];
    const ids = keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
    return [...new Set(ids)];
  };

  const clearFailureIfAllSaved = (): void => {
    if (unsavedValues.size === 0 && writeStatus.getState().hasFailedWrites) {
      writeStatus.setState({ hasFailedWrites: false });
    }
  };

  /** An unreadable value moves aside before its key is reused, so a later release can repair it. */
  const takeUnreadableCopies = (keys: string[]): [string, string][] =>
    keys.flatMap(key => {
      const value = unreadableValues.get(key);
      if (value === undefined) return [];
      unreadableValues.delete(key);
      return [[getKey('unreadable', `${key.slice(accountPrefix.length)}/${Date.now()}`), value]];
    });

  const writeValues = async (values: [string, string][]): Promise<void> => {
    if (isWiped || values.length === 0) return;
    const entries = [...takeUnreadableCopies(values.map(([key]) => key)), ...values];
    entries.forEach(([key, value]) => unsavedValues.set(key, value));
    try {
      await storage.multiSet(entries);
    } catch (error) {
      writeStatus.setState({ hasFailedWrites: true });
      throw error;
    }
    for (const [key, value] of entries) {
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    }
    clearFailureIfAllSaved();
  };

  const writeCollections: AccountStorage['writeCollections'] = recordsByCollection =>
    writeValues(
      Object.entries(recordsByCollection).flatMap(([collection, records]) =>
        [...records].map(([id, data]): [string, string] => [
          getKey(collection, id),
          encodeRecord(data),
        ])
      )
    );

  // The batches run in sequence, because AsyncStorage merges concurrent calls into one.
  const readValues = async (keys: string[]): Promise<(readonly [string, string | null])[]> => {
    const entries = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      entries.push(...(await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))));
    }
    return entries;
  };

  const read: AccountStorage['read'] = async (collection, schema, ids) => {
    const prefix = getKey(collection, '');
    const keys = (ids ?? (await listIds(collection))).map(id => prefix + id);
    const records = new Map();
    for (const [key, storedValue] of await readValues(keys)) {
      const value = unsavedValues.get(key) ?? storedValue;
      if (value === null) continue;
      const data = decodeRecord(value, schema);
      if (data === undefined) {
        unreadableValues.set(key, value);
        logWarning(`Skipped an unreadable record in collection "${collection}"`);
      } else {
        records.set(key.slice(prefix.length), data);
      }
    }
    return records;
  };

  return {
    read,
    listIds,
    writeStatus,
    writeCollections,
    write: (collection, records) => writeCollections({ [collection]: records }),
    remove: async (collection, ids) => {
      const keys = ids.map(id => getKey(collection, id)).filter(key => !unreadableValues.has(key));
      if (keys.length === 0) return;
      keys.forEach(key => unsavedValues.delete(key));
      await storage.multiRemove(keys);
      clearFailureIfAllSaved();
    },
    retryFailedWrites: () => writeValues([...unsavedValues]),
    wipe: async () => {
      isWiped = true;
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(accountPrefix));
      if (keys.length > 0) await storage.multiRemove(keys);
    },
  };
};
