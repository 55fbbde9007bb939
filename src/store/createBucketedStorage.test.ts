import { z } from 'zod/v3';
import { createMemoryStorage } from '../../test/createMemoryStorage';
import { createAccountStorage } from './createAccountStorage';
import { createBucketedStorage } from './createBucketedStorage';
import { createRecordStore } from './createRecordStore';

const IDS = Array.from({ length: 100 }, (_, index) => `lesson-${index}`);
let disk;

const openStore = async () => {
  const storage = createBucketedStorage(createAccountStorage(disk, 'user-a'));
  const store = createRecordStore(storage, 'positions', z.number());
  await store.load();
  return store;
};

beforeEach(async () => {
  disk = createMemoryStorage();
  await (await openStore()).updateAll(IDS, () => 1);
});

it('keeps the other records of a bucket when one changes', async () => {
  await (await openStore()).save('lesson-7', 2);

  const { records } = (await openStore()).getState();

  expect(records).toEqual(new Map(IDS.map(id => [id, id === 'lesson-7' ? 2 : 1])));
});

it('removes one record', async () => {
  await (await openStore()).remove('lesson-7');

  expect((await openStore()).getState().records.size).toBe(IDS.length - 1);
});

it('loads without listing keys', async () => {
  const getAllKeys = jest.spyOn(disk, 'getAllKeys');

  await openStore();

  expect(getAllKeys).not.toHaveBeenCalled();
});

it('writes the released format', async () => {
  disk = createMemoryStorage();

  await (await openStore()).save('a', 5);

  expect(await disk.multiGet(await disk.getAllKeys())).toEqual([
    ['waymark/user-a/positions/1', '{"version":1,"data":[["a",5]]}'],
  ]);
});
