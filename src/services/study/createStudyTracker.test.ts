import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';

const TODAY = '2027-01-13';
const HOUR_MS = 3_600_000;

const getStudiedSec = async ({ stores }, dateKey = TODAY) => {
  await flushPromises();
  await stores.studyDays.load();
  return stores.studyDays.get(dateKey)?.studiedSec ?? 0;
};

const shiftClock = offsetMs => jest.setSystemTime(Date.now() + offsetMs);

/** Emits a time update each second. `advance` moves the clock; `shiftClock` runs no timers. */
const playFor = async ({ studyTracker }, durationSec, advance = jest.advanceTimersByTimeAsync) => {
  studyTracker.reportPlayback(true);
  for (let second = 0; second < durationSec; second++) {
    await advance(1000);
    studyTracker.reportPlayback(true);
  }
};

describe('playback', () => {
  test('counts real time until the pause', async () => {
    const account = await openTestAccount();
    await playFor(account, 47);
    account.studyTracker.reportPlayback(false);
    await jest.advanceTimersByTimeAsync(10_000);
    account.studyTracker.reportPlayback(false);
    expect(await getStudiedSec(account)).toBe(47);
  });

  test('counts in the background without timers', async () => {
    const account = await openTestAccount();
    account.services.appState.setActivity('background');
    await playFor(account, 300, shiftClock);
    expect(await getStudiedSec(account)).toBe(300);
  });

  test('counts once while the screen is also open', async () => {
    const account = await openTestAccount();
    account.studyTracker.setLessonScreenOpen(true);
    await playFor(account, 60);
    expect(await getStudiedSec(account)).toBe(60);
  });

  test.each([
    ['2027-01-13T23:59:40', '2027-01-13', '2027-01-14'],
    ['2027-03-28T23:59:40', '2027-03-28', '2027-03-29'],
  ])('splits at the midnight after %s', async (start, firstDate, secondDate) => {
    jest.setSystemTime(new Date(start));
    const account = await openTestAccount();
    await playFor(account, 60);
    expect(await getStudiedSec(account, firstDate)).toBe(20);
    expect(await getStudiedSec(account, secondDate)).toBe(40);
  });

  test.each([
    ['a suspension or a clock set forward', HOUR_MS],
    ['a clock set back', -HOUR_MS],
  ])('adds nothing for %s', async (_, offsetMs) => {
    const account = await openTestAccount();
    await playFor(account, 10);
    shiftClock(offsetMs);
    await playFor(account, 20);
    expect(await getStudiedSec(account)).toBe(30);
  });

  test('carries fractions of a second over pauses', async () => {
    const account = await openTestAccount();
    for (let index = 0; index < 4; index++) {
      account.studyTracker.reportPlayback(true);
      await jest.advanceTimersByTimeAsync(750);
      account.studyTracker.reportPlayback(false);
    }
    expect(await getStudiedSec(account)).toBe(3);
  });
});

describe('reading', () => {
  const openLessonScreen = async () => {
    const account = await openTestAccount();
    account.studyTracker.setLessonScreenOpen(true);
    return account;
  };

  test('stops 2 min after the last touch', async () => {
    const account = await openLessonScreen();
    await jest.advanceTimersByTimeAsync(93_000);
    account.studyTracker.reportTouch();
    await jest.advanceTimersByTimeAsync(600_000);
    expect(await getStudiedSec(account)).toBe(213);
  });

  test('stops when the screen closes', async () => {
    const account = await openLessonScreen();
    await jest.advanceTimersByTimeAsync(12_000);
    account.studyTracker.setLessonScreenOpen(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await getStudiedSec(account)).toBe(12);
  });

  test('stops in the background', async () => {
    const account = await openLessonScreen();
    await jest.advanceTimersByTimeAsync(12_000);
    account.services.appState.setActivity('background');
    await jest.advanceTimersByTimeAsync(600_000);
    account.services.appState.setActivity('active');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await getStudiedSec(account)).toBe(12);
  });

  test('is not extended by a clock set back', async () => {
    const account = await openLessonScreen();
    shiftClock(-HOUR_MS);
    await jest.advanceTimersByTimeAsync(600_000);
    expect(await getStudiedSec(account)).toBe(120);
  });
});

describe('storage', () => {
  test('writes once every 30 s', async () => {
    const account = await openTestAccount();
    const write = jest.spyOn(account.storage, 'write');
    await playFor(account, 300);
    expect(write.mock.calls.filter(([collection]) => collection === 'studyDays')).toHaveLength(10);
  });

  test('adds to the time of an earlier launch', async () => {
    const firstAccount = await openTestAccount();
    await playFor(firstAccount, 30);
    await flushPromises();
    const account = await relaunchAccount(firstAccount);
    await playFor(account, 30);
    expect(await getStudiedSec(account)).toBe(60);
  });

  test('keeps the time that was counted while reads failed', async () => {
    const services = createTestServices();
    const account = await openTestAccount(services);
    jest.spyOn(account.stores.studyDays, 'updateAll').mockRejectedValueOnce(new Error('I/O error'));
    await playFor(account, 60);
    expect(await getStudiedSec(account)).toBe(60);
  });
});
