import type { AccountStorage } from './createAccountStorage';
import type { ReadonlyStore } from './createRecordStore';
import { createRecordStore } from './createRecordStore';
import type { RecordSchema } from './recordEncoding';

const COLLECTION = 'values';

/** One stored value, with the guarantees of a `RecordStore`. */
export interface ValueStore<Value> extends ReadonlyStore<Value> {
  load(): Promise<void>;
  set(value: Value): Promise<void>;
  update(updater: (previous: Value) => Value): Promise<void>;
}

/** The state is `defaultValue` until a value is loaded or set. Use null for "none". */
export const createValueStore = <Value>(
  storage: AccountStorage,
  name: string,
  schema: RecordSchema<Value>,
  defaultValue: Value
): ValueStore<Value> => {
  const store = createRecordStore(storage, COLLECTION, schema, [name]);
  const applyDefault = (value: Value = defaultValue): Value => value;

  return {
    load: store.load,
    getState: () => applyDefault(store.get(name)),
    getInitialState: () => defaultValue,
    subscribe: listener =>
      store.subscribe((state, previous) =>
        listener(applyDefault(state.records.get(name)), applyDefault(previous.records.get(name)))
      ),
    set: value => store.save(name, value),
    update: updater => store.update(name, previous => updater(applyDefault(previous))),
  };
};
