import { z } from 'zod/v3';
import { createFakeStorage } from '../../dev/fakes/createFakeStorage';
import { createMemoryStorage } from '../../test/createMemoryStorage';
import { createAccountStorage } from './createAccountStorage';
import { createRecordStore } from './createRecordStore';
import { createValueStore } from './createValueStore';

const NOTE_KEY = 'waymark/user-a/notes/note-1';
let disk;

const openNotes = (storage = createAccountStorage(disk, 'user-a')) =>
  createRecordStore(storage, 'notes', z.string());

const readNoteAfterRestart = async () => {
  const notes = openNotes();
  await notes.load();
  return notes.get('note-1');
};

const listStoredValues = async () =>
  (await disk.multiGet(await disk.getAllKeys())).map(([, value]) => value);

beforeEach(() => {
  disk = createFakeStorage(createMemoryStorage());
});

it('opens a record in the released format', async () => {
  await disk.multiSet([[NOTE_KEY, '{"version":1,"data":"Zażółć 🙂"}']]);

  expect(await readNoteAfterRestart()).toBe('Zażółć 🙂');
});

it('writes only the changed record', async () => {
  const notes = openNotes();
  await notes.save('note-2', 'Other');
  const multiSet = jest.spyOn(disk, 'multiSet');

  await notes.save('note-1', 'Text');

  expect(multiSet.mock.calls).toEqual([[[[NOTE_KEY, '{"version":1,"data":"Text"}']]]]);
});

it('reads a large collection in batches', async () => {
  const ids = Array.from({ length: 1_200 }, (_, index) => `note-${index}`);
  await openNotes().updateAll(ids, () => 'Text');
  const multiGet = jest.spyOn(disk, 'multiGet');

  await openNotes().load();

  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});

it.each(['user', 'user-a/notes', 'user-b'])('shows uid "%s" nothing of user-a', async uid => {
  await openNotes().save('note-1', 'Private');

  const notes = openNotes(createAccountStorage(disk, uid));
  await notes.load();

  expect(notes.getState().records.size).toBe(0);
});

describe.each(['{"version":1,"da', '{"version":2,"data":"Newer"}', '{"version":1,"data":7}'])(
  'the unreadable value %s',
  value => {
    beforeEach(() => disk.multiSet([[NOTE_KEY, value]]));

    it('is skipped', async () => {
      expect(await readNoteAfterRestart()).toBeUndefined();
    });

    it('is kept when its id is saved again', async () => {
      await openNotes().save('note-1', 'New');

      expect(await listStoredValues()).toContain(value);
    });
  }
);

it('writes no default over a value that could not be read', async () => {
  const openCounter = () =>
    createValueStore(createAccountStorage(disk, 'user-a'), 'counter', z.number(), 0);
  await openCounter().set(5);
  disk.faults.areReadsFailing = true;

  await expect(openCounter().update(count => count + 1)).rejects.toThrow();

  disk.faults.areReadsFailing = false;
  expect(await listStoredValues()).toEqual(['{"version":1,"data":5}']);
});

describe('on a full disk', () => {
  let storage;
  let notes;

  beforeEach(async () => {
    storage = createAccountStorage(disk, 'user-a');
    notes = openNotes(storage);
    disk.faults.isDiskFull = true;
    await notes.save('note-1', 'Text').catch(() => {});
    disk.faults.isDiskFull = false;
  });

  it('reports the failure', () => {
    expect(storage.writeStatus.getState().hasFailedWrites).toBe(true);
  });

  it('stores the record on retry', async () => {
    await storage.retryFailedWrites();

    expect(await readNoteAfterRestart()).toBe('Text');
  });

  it('does not bring back a record that was deleted before the retry', async () => {
    await notes.remove('note-1');
    await storage.retryFailedWrites();

    expect(await readNoteAfterRestart()).toBeUndefined();
  });
});

describe('insert', () => {
  it('stores the record', async () => {
    await openNotes().insert('note-1', 'Text');

    expect(await readNoteAfterRestart()).toBe('Text');
  });

  it('shows subscribers nothing when the write fails', async () => {
    const notes = openNotes();
    await notes.load();
    const listener = jest.fn();
    notes.subscribe(listener);
    disk.faults.isDiskFull = true;

    await expect(notes.insert('note-1', 'Text')).rejects.toThrow('full');

    expect(listener).not.toHaveBeenCalled();
  });

  it('leaves nothing to retry when the write fails', async () => {
    const storage = createAccountStorage(disk, 'user-a');
    disk.faults.isDiskFull = true;
    await openNotes(storage)
      .insert('note-1', 'Text')
      .catch(() => {});
    disk.faults.isDiskFull = false;

    await storage.retryFailedWrites();

    expect(await readNoteAfterRestart()).toBeUndefined();
  });
});

it('ignores a write that follows a wipe', async () => {
  const storage = createAccountStorage(disk, 'user-a');
  await storage.wipe();

  await openNotes(storage).save('note-1', 'Late');

  expect(await disk.getAllKeys()).toEqual([]);
});
