import { createListCache } from '../../store/createListCache';
import type { RecordSchema } from '../../store/recordEncoding';
import type { Unsubscribe } from '../../types/device';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from './createAccountContext';

const DEFAULT_PAGE_SIZE = 200;

interface CachedResourceOptions<Item> {
  name: string;
  itemSchema: RecordSchema<Item>;
  /** Items per storage key. */
  pageSize?: number;
  fetchItems(cachedItems: Item[] | undefined): Promise<Item[]>;
}

/** A server list held by React Query and kept in storage. Screens read it with `useResource`. */
export interface CachedResource<Item> {
  queryOptions: { queryKey: string[]; queryFn(): Promise<Item[]> };
  /** Reads the stored copy, once. Never rejects: without a copy the list stays undefined. */
  load(): Promise<void>;
  /** Fetches unless the list is younger than `maxAgeMs`. Resolves to false on a failure. */
  refresh(maxAgeMs?: number): Promise<boolean>;
  /** Undefined until a copy was loaded or fetched. Unchanged items keep their identity. */
  getItems(): Item[] | undefined;
  /** Takes a list that a server subscription delivered. */
  setItems(items: Item[]): void;
  /** Calls `listener` synchronously when the list changes. */
  subscribe(listener: () => void): Unsubscribe;
}

export const createCachedResource = <Item>(
  { storage, queryClient, lifecycle }: AccountContext,
  { name, itemSchema, pageSize = DEFAULT_PAGE_SIZE, fetchItems }: CachedResourceOptions<Item>
): CachedResource<Item> => {
  const queryKey = [name];
  const cache = createListCache(storage, name, itemSchema, pageSize);
  const query = queryClient.getQueryCache().build<Item[]>(queryClient, { queryKey });
  let loading: Promise<void> | undefined;

  const getItems = (): Item[] | undefined => query.state.data;
  const queryOptions = { queryKey, queryFn: () => fetchItems(getItems()) };

  const load = (): Promise<void> =>
    (loading ??= cache.read().then(
      list => {
        if (!list || getItems() || lifecycle.isDisposed()) return;
        queryClient.setQueryData(queryKey, list.items, { updatedAt: list.fetchedAt });
      },
      (error: unknown) => logWarning(`Reading the "${name}" cache failed`, error)
    ));

  const persistItems = (): void => {
    const { data: items, dataUpdatedAt: fetchedAt } = query.state;
    if (items) runDetached(`Caching "${name}"`, cache.write({ items, fetchedAt }));
  };

  return {
    queryOptions,
    load,
    getItems,

    refresh: async (maxAgeMs = 0) => {
      await load();
      if (lifecycle.isDisposed()) return false;
      const ageMs = Math.abs(Date.now() - query.state.dataUpdatedAt);
      if (ageMs < maxAgeMs) return true;
      try {
        await queryClient.fetchQuery(queryOptions);
      } catch (error) {
        if (!lifecycle.isDisposed()) logWarning(`Fetching "${name}" failed`, error);
        return false;
      }
      persistItems();
      return true;
    },

    setItems: items => {
      if (lifecycle.isDisposed()) return;
      queryClient.setQueryData(queryKey, items);
      // setQueryData keeps the count, which `useResource` reports as a failure.
      query.setState({ fetchFailureCount: 0 });
      persistItems();
    },

    subscribe: listener => {
      let previousItems = getItems();
      return queryClient.getQueryCache().subscribe(() => {
        if (getItems() === previousItems) return;
        previousItems = getItems();
        listener();
      });
    },
  };
};
