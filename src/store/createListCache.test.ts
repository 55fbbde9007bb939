import { z } from 'zod/v3';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createMemoryStorage } from '../../test/createMemoryStorage';
import { createAccountStorage } from './createAccountStorage';
import { createListCache } from './createListCache';

let disk;

const openCache = (storage = createAccountStorage(disk, 'user-a')) =>
  createListCache(storage, 'letters', z.string(), 1);

beforeEach(() => {
  disk = createFakeStorage(createMemoryStorage());
});

it('reads a list that became shorter', async () => {
  const cache = openCache();
  await cache.write({ items: ['a', 'b'], fetchedAt: 1 });

  await cache.write({ items: ['c'], fetchedAt: 2 });

  expect(await openCache().read()).toEqual({ items: ['c'], fetchedAt: 2 });
});

it('reads the whole list after a failed write was retried', async () => {
  const storage = createAccountStorage(disk, 'user-a');
  const cache = openCache(storage);
  await cache.write({ items: ['b'], fetchedAt: 1 });
  disk.faults.isDiskFull = true;
  await cache.write({ items: ['a', 'b'], fetchedAt: 2 }).catch(() => {});
  disk.faults.isDiskFull = false;

  await storage.retryFailedWrites();

  expect(await openCache().read()).toEqual({ items: ['a', 'b'], fetchedAt: 2 });
});
