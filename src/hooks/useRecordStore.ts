import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { RecordStore, RecordStoreState } from '../store/createRecordStore';
import { runDetached } from '../utils/runDetached';

/** Loads `store` if needed, and renders again only when the selection changes. */
export const useRecordStore = <Data, Selection>(
  store: RecordStore<Data>,
  selector: (state: RecordStoreState<Data>) => Selection
): Selection => {
  useEffect(() => runDetached('Loading records', store.load()), [store]);
  return useStore(store, selector);
};
