import type { StoreApi } from 'zustand/vanilla';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from './createAccountStorage';
import type { RecordSchema } from './recordEncoding';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export type RecordStorage = Pick<AccountStorage, 'read' | 'write' | 'remove'>;

export interface RecordStoreState<Data> {
  status: 'loading' | 'ready' | 'error';
  records: ReadonlyMap<string, Data>;
}

/** Returning the previous record, or undefined, changes nothing. */
type RecordUpdater<Data> = (previous: Data | undefined, id: string) => Data | undefined;

/**
 * A collection in memory, stored record by record. A change to a loaded store shows at
 * once, and its promise rejects when the write fails. No change is made before a successful load.
 */
export interface RecordStore<Data> extends ReadonlyStore<RecordStoreState<Data>> {
  /** Reads once; after a failure the next call reads again. */
  load(): Promise<void>;
  get(id: string): Data | undefined;
  save(id: string, record: Data): Promise<void>;
  /** For a new `id`. Unlike other changes it shows only once stored, and a failure adds nothing. */
  insert(id: string, record: Data): Promise<void>;
  update(id: string, updater: RecordUpdater<Data>): Promise<void>;
  updateAll(ids: Iterable<string>, updater: RecordUpdater<Data>): Promise<void>;
  remove(...ids: string[]): Promise<void>;
}

/** With `fixedIds`, the store loads those ids without listing the storage's keys. */
export const createRecordStore = <Data>(
  storage: RecordStorage,
  collection: string,
  schema: RecordSchema<Data>,
  fixedIds?: string[]
): RecordStore<Data> => {
  const { setState, ...store } = createStore<RecordStoreState<Data>>(() => ({
    status: 'loading',
    records: new Map(),
  }));
  let loading: Promise<void> | undefined;

  const isReady = (): boolean => store.getState().status === 'ready';

  const load = (): Promise<void> =>
    (loading ??= storage.read(collection, schema, fixedIds).then(
      records => setState({ status: 'ready', records }),
      (error: unknown) => {
        loading = undefined;
        setState({ status: 'error' });
        throw error;
      }
    ));

  const updateAll: RecordStore<Data>['updateAll'] = async (ids, updater) => {
    if (!isReady()) await load();
    const { records } = store.getState();
    const changes = new Map<string, Data>();
    for (const id of ids) {
      const record = updater(records.get(id), id);
      if (record !== undefined && record !== records.get(id)) changes.set(id, record);
    }
    if (changes.size === 0) return;

    const nextRecords = new Map(records);
    changes.forEach((record, id) => nextRecords.set(id, record));
    // The write starts first, so that one made by a subscriber is ordered after it.
    const writing = storage.write(collection, changes);
    setState({ records: nextRecords });
    await writing;
  };

  const insert: RecordStore<Data>['insert'] = async (id, record) => {
    await load();
    try {
      await storage.write(collection, [[id, record]]);
    } catch (error) {
      // Otherwise the storage would retry the write.
      await storage.remove(collection, [id]);
      throw error;
    }
    setState(({ records }) => ({ records: new Map(records).set(id, record) }));
  };

  return {
    ...store,
    load,
    insert,
    updateAll,
    get: id => store.getState().records.get(id),
    save: (id, record) => updateAll([id], () => record),
    update: (id, updater) => updateAll([id], updater),
    remove: async (...ids) => {
      if (!isReady()) await load();
      const records = new Map(store.getState().records);
      const removedIds = ids.filter(id => records.delete(id));
      if (removedIds.length === 0) return;
      const removing = storage.remove(collection, removedIds);
      setState({ records });
      await removing;
    },
  };
};
