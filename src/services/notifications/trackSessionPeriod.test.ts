import { buildEvent, parseLocalTime } from '../../../test/calendarBuilders';
import { listPendingTimes, openNotifyingAccount } from '../../../test/notificationHelpers';
import { flushPromises } from '../../../test/openTestAccount';
import { buildLiveSession } from '../../../test/sessionBuilders';

const openAccountInSession = async () => {
  const account = await openNotifyingAccount({
    events: [buildEvent({ start: '2027-01-13 11:30' })],
  });
  await account.stores.liveSession.set(buildLiveSession());
  return account;
};

test('a live session hides notifications in the foreground until it ends', async () => {
  const { services, stores } = await openAccountInSession();
  expect(services.notifier.isVisibleInForeground).toBe(false);

  await stores.liveSession.set(null);

  expect(services.notifier.isVisibleInForeground).toBe(true);
});

test('a live session leaves nothing pending that a locked phone would show', async () => {
  expect(await listPendingTimes(await openAccountInSession())).toEqual([]);
});

test('a live session delivers a withheld reminder shortly after it ends', async () => {
  const account = await openAccountInSession();
  jest.setSystemTime(parseLocalTime('2027-01-13 11:00'));

  await account.stores.liveSession.set(null);

  expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-13 11:00:30')]);
});

test('a live session keeps a withheld reminder when the next session starts at once', async () => {
  const account = await openAccountInSession();
  jest.setSystemTime(parseLocalTime('2027-01-13 10:45'));
  await account.stores.liveSession.set(null);
  await account.stores.liveSession.set(buildLiveSession());
  await flushPromises();
  jest.setSystemTime(parseLocalTime('2027-01-13 11:15'));

  await account.stores.liveSession.set(null);

  expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-13 11:15:30')]);
});

test('a live session does not repeat a reminder that arrived during a long pause', async () => {
  const account = await openNotifyingAccount();
  await account.stores.liveSession.set(buildLiveSession({ isPaused: true }));
  jest.setSystemTime(parseLocalTime('2027-01-14 16:00'));

  account.sessionGuide.resumeSession();

  expect(await listPendingTimes(account)).toEqual([parseLocalTime('2027-01-15 14:00')]);
});
