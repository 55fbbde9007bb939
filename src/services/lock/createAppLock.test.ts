import { TEST_PASSWORD } from '../../../test/builders';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const openWithLock = async () => {
  const account = await openTestAccount();
  await account.appLock.setEnabled(true);
  await flushPromises();
  account.services.biometrics.promptCount = 0;
  return account;
};

const leaveApp = async ({ services }, durationMs) => {
  services.appState.setActivity('background');
  jest.setSystemTime(Date.now() + durationMs);
  services.appState.setActivity('active');
  await flushPromises();
};

it('is locked at launch until the prompt succeeds', async () => {
  const previous = await openWithLock();
  previous.services.biometrics.result = 'manual';

  const { appLock } = await relaunchAccount(previous);

  expect(appLock.state.getState().isLocked).toBe(true);
});

it.each([
  [59_000, false],
  [60_000, true],
  [-1_000, true],
])('after %i ms in the background, isLocked is %s', async (durationMs, expected) => {
  const account = await openWithLock();
  account.services.biometrics.result = 'failure';

  await leaveApp(account, durationMs);

  expect(account.appLock.state.getState().isLocked).toBe(expected);
});

it('never locks while the setting is off', async () => {
  const account = await openTestAccount();

  await leaveApp(account, 120_000);

  expect(account.services.biometrics.promptCount).toBe(0);
});

it.each(['success', 'failure'])('shows one prompt, and no loop, on %s', async result => {
  const account = await openWithLock();
  account.services.biometrics.result = result;

  await leaveApp(account, 120_000);
  await jest.advanceTimersByTimeAsync(5_000);

  expect(account.services.biometrics.promptCount).toBe(1);
});

it("does not prompt again after a cancel in Android's separate passcode activity", async () => {
  const account = await openWithLock();
  const { appState, biometrics } = account.services;
  biometrics.result = 'manual';
  await leaveApp(account, 120_000);

  appState.setActivity('background');
  biometrics.answerPrompt('failure');
  await flushPromises();
  appState.setActivity('active');

  expect(biometrics.promptCount).toBe(1);
});

it('counts time away that began during a prompt', async () => {
  const { appLock, services } = await openWithLock();
  services.biometrics.result = 'manual';
  void appLock.setEnabled(false);

  services.appState.setActivity('background');
  services.biometrics.answerPrompt('failure');
  await jest.advanceTimersByTimeAsync(120_000);
  services.appState.setActivity('active');

  expect(appLock.state.getState().isLocked).toBe(true);
});

it('counts time away when the cancelled prompt is reported only on return', async () => {
  const { appLock, services } = await openWithLock();
  services.biometrics.result = 'manual';
  void appLock.setEnabled(false);

  await leaveApp({ services }, 120_000);
  services.biometrics.answerPrompt('failure');
  await flushPromises();

  expect(appLock.state.getState().isLocked).toBe(true);
});

it("stays unlocked after a slow success in Android's separate passcode activity", async () => {
  const account = await openWithLock();
  account.services.biometrics.result = 'manual';
  await leaveApp(account, 120_000);

  await leaveApp(account, 120_000);
  account.services.biometrics.answerPrompt('success');
  await flushPromises();

  expect(account.services.biometrics.promptCount).toBe(1);
});

it('covers the content while the app is inactive', async () => {
  const { appLock, services } = await openWithLock();

  services.appState.setActivity('inactive');

  expect(appLock.state.getState().isCovered).toBe(true);
});

it('hides the app in the switcher while the lock is on', async () => {
  const { services } = await openWithLock();

  expect(services.screenPrivacy.isEnabled).toBe(true);
});

it.each(['failure', 'noPasscode'])('stays off when the prompt gives %s', async result => {
  const { appLock, services, stores } = await openTestAccount();
  services.biometrics.result = result;

  await appLock.setEnabled(true);

  expect(stores.settings.getState().lockOn).toBe(false);
});

it('stays on when the prompt to turn it off is cancelled', async () => {
  const { appLock, services, stores } = await openWithLock();
  services.biometrics.result = 'failure';

  await appLock.setEnabled(false);

  expect(stores.settings.getState().lockOn).toBe(true);
});

it.each([
  [TEST_PASSWORD, false],
  ['incorrect', true],
])('without a passcode, the password "%s" leaves isLocked %s', async (password, expected) => {
  const account = await openWithLock();
  account.services.biometrics.result = 'noPasscode';
  await leaveApp(account, 120_000);

  await account.appLock.unlockWithPassword(password);

  expect(account.appLock.state.getState().isLocked).toBe(expected);
});
