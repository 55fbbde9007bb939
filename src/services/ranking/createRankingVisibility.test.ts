import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const hideOffline = async () => {
  const account = await openTestAccount();
  account.services.network.setConnectionType('none');
  account.ranking.setHidden(true);
  await flushPromises();
  return account;
};

it('uploads the choice at once', async () => {
  const { ranking, services } = await openTestAccount();
  ranking.setHidden(true);
  await flushPromises();
  expect(services.ranking.server.isHidden).toBe(true);
  expect(ranking.hasPendingChange()).toBe(false);
});

it('keeps an offline choice pending across a restart', async () => {
  const { ranking } = await relaunchAccount(await hideOffline());
  expect(ranking.visibility.getState()).toEqual({ isHidden: true, isPending: true });
});

it('uploads a pending choice on reconnect', async () => {
  const { services } = await hideOffline();
  services.network.setConnectionType('wifi');
  await flushPromises();
  expect(services.ranking.server.isHidden).toBe(true);
});

it('retries a refused upload with a growing delay', async () => {
  const { ranking, services } = await openTestAccount();
  services.ranking.saveHiddenFlag.mockRejectedValue(new Error('permission-denied'));
  ranking.setHidden(true);
  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 7_999);
  expect(services.ranking.saveHiddenFlag).toHaveBeenCalledTimes(3);
});

it('uploads a choice that was reversed while its upload was in flight', async () => {
  const { ranking, services } = await openTestAccount();
  services.ranking.saveHiddenFlag.mockImplementationOnce(async () => {
    ranking.setHidden(false);
    services.ranking.setHiddenFlag(true);
  });
  ranking.setHidden(true);
  await flushPromises();
  expect(services.ranking.server.isHidden).toBe(false);
  expect(ranking.visibility.getState()).toEqual({ isHidden: false, isPending: false });
});

it('follows a change made elsewhere', async () => {
  const { ranking, services } = await openTestAccount();
  services.ranking.setHiddenFlag(true);
  await flushPromises();
  expect(ranking.visibility.getState()).toEqual({ isHidden: true, isPending: false });
});

it('does not let the server value replace a pending choice at launch', async () => {
  const account = await hideOffline();
  account.services.network.connectionType = 'wifi';
  const { services } = await relaunchAccount(account);
  expect(services.ranking.server.isHidden).toBe(true);
});

it('uploads the choice when the phone cannot store it', async () => {
  const { ranking, services } = await openTestAccount();
  services.storage.faults.isDiskFull = true;
  ranking.setHidden(true);
  await flushPromises();
  expect(services.ranking.server.isHidden).toBe(true);
});

it('stops retrying when the account closes', async () => {
  const { lifecycle, services } = await hideOffline();
  lifecycle.dispose();
  await jest.advanceTimersByTimeAsync(60_000);
  expect(services.ranking.saveHiddenFlag).toHaveBeenCalledTimes(1);
});
