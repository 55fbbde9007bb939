import { simulateForeground } from '../../../test/calendarBuilders';
import { createTestServices } from '../../../test/createTestServices';
import { openTestAccount } from '../../../test/openTestAccount';
import { buildLiveSession } from '../../../test/sessionBuilders';

const changeTimeZone = services => {
  services.localization.timeZone = 'America/New_York';
  simulateForeground(services);
};

test('does not reload while the zone is unchanged', async () => {
  const { services } = await openTestAccount();

  simulateForeground(services);

  expect(services.reloadApp).not.toHaveBeenCalled();
});

test('reloads once per change', async () => {
  const { services } = await openTestAccount();

  changeTimeZone(services);
  simulateForeground(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('reloads at sign-in when the zone changed while signed out', async () => {
  const services = createTestServices();
  changeTimeZone(services);

  await openTestAccount(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('waits until a live session has ended', async () => {
  const { services, stores } = await openTestAccount();
  await stores.liveSession.set(buildLiveSession());
  changeTimeZone(services);
  expect(services.reloadApp).not.toHaveBeenCalled();

  await stores.liveSession.set(null);
  simulateForeground(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('reloads once a block has been released', async () => {
  const { services, timeZoneWatcher } = await openTestAccount();
  const releaseBlock = timeZoneWatcher.blockReload();
  changeTimeZone(services);

  releaseBlock();
  simulateForeground(services);

  expect(services.reloadApp).toHaveBeenCalledTimes(1);
});

test('does not reload while a change is only in memory', async () => {
  const { services, schedule } = await openTestAccount();
  services.storage.faults.isDiskFull = true;
  await expect(schedule.setReminder('event-1', 'dayBefore', false)).rejects.toThrow();

  changeTimeZone(services);

  expect(services.reloadApp).not.toHaveBeenCalled();
});
