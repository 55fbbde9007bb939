import type { Page } from '@playwright/test';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { createBucketedStorage } from '../../src/store/createBucketedStorage';
import { encodeRecord } from '../../src/store/recordEncoding';

/** Stores `recordsById` on the phone. The app reads them at sign-in or its next launch. */
export const writeLocalRecords = async (page: Page, uid, collection, recordsById) => {
  if (page.url() === 'about:blank') await page.goto('/');
  const entries = Object.entries(recordsById).map(([id, record]) => [
    `waymark/${uid}/${collection}/${id}`,
    encodeRecord(record),
  ]);
  await page.evaluate(
    json => waymarkDevice.storage.multiSet(JSON.parse(json)),
    JSON.stringify(entries)
  );
};

export const writeLocalSettings = (page: Page, uid, overrides) =>
  writeLocalRecords(page, uid, 'values', { settings: { ...DEFAULT_SETTINGS, ...overrides } });

/** Returns the stored records of `collection` by id. */
export const readLocalRecords = (page: Page, uid, collection) =>
  page.evaluate(async prefix => {
    const { storage } = waymarkDevice;
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const entries = await storage.multiGet(keys);
    return Object.fromEntries(
      entries.map(([key, value]) => [key.slice(prefix.length), JSON.parse(value).data])
    );
  }, `waymark/${uid}/${collection}/`);

/** Replaces the stored progress rows that share a key with one of `rowsByLessonId`. */
export const writeLocalProgress = (page: Page, uid, rowsByLessonId) =>
  createBucketedStorage({
    write: (collection, buckets) =>
      writeLocalRecords(page, uid, collection, Object.fromEntries(buckets)),
  }).write('progress', Object.entries(rowsByLessonId));

export const readLocalProgress = async (page: Page, uid) =>
  Object.fromEntries(Object.values(await readLocalRecords(page, uid, 'progress')).flat());
