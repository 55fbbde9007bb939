import { z } from 'zod/v3';
import { timestampSchema } from '../domain/contentDocuments';
import type { AccountStorage } from './createAccountStorage';
import type { RecordSchema } from './recordEncoding';

const INDEX_COLLECTION = 'cacheIndexes';
const indexSchema = z.object({ pageCount: z.number().int(), fetchedAt: timestampSchema });

export interface CachedList<Item> {
  items: Item[];
  fetchedAt: number;
}

export interface ListCache<Item> {
  /** Returns undefined unless the whole list is readable. */
  read(): Promise<CachedList<Item> | undefined>;
  /** Rewrites only `fetchedAt` when `items` is the array that was last read or written. */
  write(list: CachedList<Item>): Promise<void>;
}

const listPageIds = (pageCount: number): string[] =>
  Array.from({ length: pageCount }, (_, index) => String(index));

/** Stores a server list in pages, because Android cannot read a value above 2 MB. */
export const createListCache = <Item>(
  storage: AccountStorage,
  name: string,
  itemSchema: RecordSchema<Item>,
  pageSize: number
): ListCache<Item> => {
  const collection = `cache.${name}`;
  let storedItems: Item[] | undefined;
  let storedPageCount = 0;

  return {
    read: async () => {
      const index = (await storage.read(INDEX_COLLECTION, indexSchema, [name])).get(name);
      if (!index) return undefined;
      storedPageCount = index.pageCount;
      const pageIds = listPageIds(index.pageCount);
      const pages = await storage.read(collection, z.array(itemSchema), pageIds);
      if (pages.size < index.pageCount) return undefined;
      storedItems = pageIds.flatMap(id => pages.get(id) ?? []);
      return { items: storedItems, fetchedAt: index.fetchedAt };
    },

    write: async ({ items, fetchedAt }) => {
      const pageCount = Math.ceil(items.length / pageSize);
      const pageIds = items === storedItems ? [] : listPageIds(pageCount);
      // New pages under an old index would read as a truncated list.
      await storage.writeCollections({
        [collection]: pageIds.map((id, index) => [
          id,
          items.slice(index * pageSize, (index + 1) * pageSize),
        ]),
        [INDEX_COLLECTION]: [[name, { pageCount, fetchedAt }]],
      });
      storedItems = items;
      await storage.remove(collection, listPageIds(storedPageCount).slice(pageCount));
      storedPageCount = pageCount;
    },
  };
};
