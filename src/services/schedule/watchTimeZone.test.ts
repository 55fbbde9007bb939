import { simulateForeground } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { buildLiveSession } from '../../../test/sessionBuilders';

const EVENT_TARGET = { screen: 'Event', eventId: 'event-1' };

const enterForeground = async services => {
  simulateForeground(services);
  await jest.advanceTimersByTimeAsync(1000);
};

const changeTimeZone = services => {
  services.localization.timeZone = 'America/New_York';
  return enterForeground(services);
};

test('does not reload while the zone is unchanged', async () => {
  const { services } = await openTestAccount();

  await enterForeground(services);

  expect(services.reloadApp).not.toHaveBeenCalled();
});

test('reloads once per change', async () => {
  const { services } = await openTestAccount();

  await changeTimeZone(services);
  await enterForeground(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('reloads at sign-in when the zone changed while signed out', async () => {
  const services = createTestServices();
  await changeTimeZone(services);

  await openTestAccount(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('waits until a live session has ended', async () => {
  const { services, stores } = await openTestAccount();
  await stores.liveSession.set(buildLiveSession());
  await changeTimeZone(services);
  expect(services.reloadApp).not.toHaveBeenCalled();

  await stores.liveSession.set(null);
  await enterForeground(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('reloads once a block has been released', async () => {
  const { services, timeZoneWatcher } = await openTestAccount();
  const releaseBlock = timeZoneWatcher.blockReload();
  await changeTimeZone(services);

  releaseBlock();
  await enterForeground(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload while a change is only in memory', async () => {
  const { services, schedule } = await openTestAccount();
  services.storage.faults.isDiskFull = true;
  await expect(schedule.setReminder('event-1', 'dayBefore', false)).rejects.toThrow();

  await changeTimeZone(services);

  expect(services.reloadApp).not.toHaveBeenCalled();
});

describe('a notification tap before a reload', () => {
  /** The tap arrives after the foreground, as it can on Android. */
  const simulateTapAfterTimeZoneChange = async ({ services, notificationTaps }, { isTaken }) => {
    services.localization.timeZone = 'America/New_York';
    simulateForeground(services);
    await jest.advanceTimersByTimeAsync(100);
    services.notifier.simulateTap(EVENT_TARGET);
    if (isTaken) notificationTaps.takeTap();
    await jest.advanceTimersByTimeAsync(1000);
  };

  const reloadAccount = account => {
    const { localization, notifier } = account.services;
    localization.launchTimeZone = localization.timeZone;
    // The native module's last tap does not survive a reload.
    notifier.takeTap();
    return relaunchAccount(account);
  };

  test.each([
    ['was taken', true],
    ['was not taken', false],
  ])('is returned after the reload when it %s', async (_description, isTaken) => {
    const account = await openTestAccount();
    await simulateTapAfterTimeZoneChange(account, { isTaken });

    const { notificationTaps } = await reloadAccount(account);

    expect(notificationTaps.takeTap()).toEqual(EVENT_TARGET);
  });

  test('is returned only once', async () => {
    const account = await openTestAccount();
    await simulateTapAfterTimeZoneChange(account, { isTaken: true });
    const { notificationTaps } = await reloadAccount(account);

    notificationTaps.takeTap();

    expect(notificationTaps.takeTap()).toBeUndefined();
  });

  test('is not returned at a later launch', async () => {
    const account = await openTestAccount();
    await simulateTapAfterTimeZoneChange(account, { isTaken: true });

    const { notificationTaps } = await relaunchAccount(await reloadAccount(account));

    expect(notificationTaps.takeTap()).toBeUndefined();
  });

  test('is not returned when the app has been in the background since', async () => {
    const account = await openTestAccount();
    account.services.notifier.simulateTap(EVENT_TARGET);
    account.notificationTaps.takeTap();
    await changeTimeZone(account.services);

    const { notificationTaps } = await reloadAccount(account);

    expect(notificationTaps.takeTap()).toBeUndefined();
  });

  test('does not prevent the reload when it cannot be stored', async () => {
    const account = await openTestAccount();
    account.services.notifier.subscribeToTaps(() => {
      account.services.storage.faults.isDiskFull = true;
    });

    await simulateTapAfterTimeZoneChange(account, { isTaken: true });

    expect(account.services.reloadApp).toHaveBeenCalledTimes(1);
  });
});
