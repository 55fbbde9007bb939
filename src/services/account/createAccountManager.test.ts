import { OTHER_USER, TEST_USER } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { flushPromises } from '../../../test/openTestAccount';
import { createAccountManager } from './createAccountManager';

const ENTRY = { id: 'entry-1', kind: 'free', body: 'Private', createdAt: 1, updatedAt: 1 };
const UNSAVED_ENTRY = { ...ENTRY, id: 'entry-2' };
let services;
let manager;

const getAccount = () => manager.state.getState().account;

const startOpenAccount = async () => {
  await flushPromises();
  getAccount()?.lifecycle.start();
  await flushPromises();
};

const launchApp = async () => {
  manager = createAccountManager(services);
  await manager.start();
  await startOpenAccount();
};

const relaunchApp = async () => {
  manager.stop();
  await flushPromises();
  await launchApp();
};

const switchUser = async user => {
  services.auth.setUser(null);
  await flushPromises();
  services.auth.setUser(user);
  await startOpenAccount();
};

const readEntries = async () => {
  const { diaryEntries } = getAccount().stores;
  await diaryEntries.load();
  return [...diaryEntries.getState().records.values()];
};

const listKeys = async ({ uid }) =>
  (await services.storage.getAllKeys()).filter(key => key.includes(uid));

beforeEach(async () => {
  services = createTestServices();
  await launchApp();
  await getAccount().stores.diaryEntries.save(ENTRY.id, ENTRY);
});

it('opens the cached courses while Auth and the network are silent', async () => {
  services.auth.isStalled = true;
  services.content.fetchPurchases.mockReturnValue(new Promise(() => {}));

  await relaunchApp();

  expect(getAccount().catalog.hasTraining()).toBe(true);
});

it('stores a failed write when the app moves to the background with free space', async () => {
  const editedEntry = { ...ENTRY, body: 'Edited' };
  services.storage.faults.isDiskFull = true;
  await expect(getAccount().stores.diaryEntries.save(ENTRY.id, editedEntry)).rejects.toThrow();
  services.storage.faults.isDiskFull = false;

  services.appState.setActivity('background');
  await relaunchApp();

  expect(await readEntries()).toEqual([editedEntry]);
});

describe('when the sign-in expires', () => {
  it('cancels the notifications', async () => {
    const cancelAll = jest.spyOn(services.notifier, 'cancelAll');

    await switchUser(null);

    expect(cancelAll).toHaveBeenCalled();
  });

  it('does not open the account at the next launch', async () => {
    await switchUser(null);
    services.auth.isStalled = true;

    await relaunchApp();

    expect(manager.state.getState().phase).toBe('signedOut');
  });

  it('shows the next user nothing of the first', async () => {
    await switchUser(OTHER_USER);

    expect(await readEntries()).toEqual([]);
  });

  it("does not upload the first user's progress for the next", async () => {
    getAccount().progressSync.savePosition('lesson-1', 30);
    const updateRow = jest.spyOn(services.progress, 'updateRow');

    await switchUser(OTHER_USER);

    expect(updateRow).not.toHaveBeenCalledWith(OTHER_USER.uid, 'lesson-1', expect.anything());
  });

  it('has an entry that a full disk left unsaved when the user returns', async () => {
    services.storage.faults.isDiskFull = true;
    await expect(getAccount().stores.diaryEntries.save('entry-2', UNSAVED_ENTRY)).rejects.toThrow();

    await switchUser(TEST_USER);

    expect(await readEntries()).toContainEqual(UNSAVED_ENTRY);
  });

  it('has everything when the first user returns', async () => {
    await switchUser(OTHER_USER);

    await switchUser(TEST_USER);

    expect(await readEntries()).toEqual([ENTRY]);
  });
});

describe('signOut', () => {
  it('leaves no key', async () => {
    await manager.signOut();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  it("leaves another uid's keys untouched", async () => {
    await switchUser(OTHER_USER);
    const expectedKeys = await listKeys(TEST_USER);

    await manager.signOut();

    expect(await listKeys(TEST_USER)).toEqual(expectedKeys);
  });

  it('ends the Auth session', async () => {
    await manager.signOut();

    expect(services.auth.getCurrentUser()).toBeNull();
  });

  it('works on a full disk', async () => {
    services.storage.faults.isDiskFull = true;

    await manager.signOut();

    expect(await listKeys(TEST_USER)).toEqual([]);
  });

  it('is finished at the next launch when it was interrupted', async () => {
    jest.spyOn(services.storage, 'multiRemove').mockReturnValueOnce(new Promise(() => {}));
    void manager.signOut();
    await flushPromises();

    await launchApp();

    expect(await services.storage.getAllKeys()).toEqual([]);
    expect(manager.state.getState().phase).toBe('signedOut');
  });
});
