import { z } from 'zod/v3';
import type { RecordStorage } from './createRecordStore';

// The count and the hash are part of the storage format.
const BUCKET_COUNT = 16;
const BUCKET_IDS = Array.from({ length: BUCKET_COUNT }, (_, index) => String(index));

const getBucketId = (id: string): string => {
  let hash = 0;
  for (let index = 0; index < id.length; index++) hash += id.charCodeAt(index);
  return String(hash % BUCKET_COUNT);
};

/**
 * Keeps one collection of small records under 16 fixed keys, so that launch reads it without
 * listing the storage's keys. Read the collection before changing it.
 */
export const createBucketedStorage = (storage: RecordStorage): RecordStorage => {
  let buckets = new Map<string, Map<string, unknown>>();

  const writeBucketsOf = (collection: string, ids: string[]): Promise<void> =>
    storage.write(
      collection,
      [...new Set(ids.map(getBucketId))].map(bucketId => [
        bucketId,
        [...(buckets.get(bucketId) ?? [])],
      ])
    );

  return {
    read: async (collection, schema) => {
      const bucketSchema = z.array(z.tuple([z.string(), schema]));
      const stored = [...(await storage.read(collection, bucketSchema, BUCKET_IDS))];
      buckets = new Map(stored.map(([bucketId, entries]) => [bucketId, new Map(entries)]));
      return new Map(stored.flatMap(([, entries]) => entries));
    },
    write: (collection, records) => {
      const ids: string[] = [];
      for (const [id, record] of records) {
        const bucketId = getBucketId(id);
        buckets.set(bucketId, (buckets.get(bucketId) ?? new Map()).set(id, record));
        ids.push(id);
      }
      return writeBucketsOf(collection, ids);
    },
    remove: (collection, ids) => {
      for (const id of ids) buckets.get(getBucketId(id))?.delete(id);
      return writeBucketsOf(collection, ids);
    },
  };
};
