import { flushPromises, relaunchAccount } from '../../../test/openTestAccount';
import { MINUTE_MS } from '../../../test/sessionBuilders';
import {
  advanceMinutes,
  getLivePhaseTimes,
  startTestSession,
} from '../../../test/startTestSession';

const moveSystemClock = offsetMin => jest.setSystemTime(Date.now() + offsetMin * MINUTE_MS);

test('2 min of running and 9 min locked, without timers, make 11 min', async () => {
  const account = await startTestSession();
  await advanceMinutes(2);
  account.services.appState.setActivity('background');
  moveSystemClock(9);
  account.services.appState.setActivity('active');
  expect(getLivePhaseTimes(account)).toEqual([660, 0, 0]);
});

test('the timers continue when the system clock moves back', async () => {
  const account = await startTestSession();
  await advanceMinutes(5);
  moveSystemClock(-60);
  await advanceMinutes(1);
  // The tick that detects the change has no valid interval to add.
  expect(getLivePhaseTimes(account)).toEqual([359, 0, 0]);
});

test('the times are kept when the system clock moves back while the app is closed', async () => {
  const account = await startTestSession();
  await advanceMinutes(5);
  account.services.appState.setActivity('background');
  await flushPromises();
  moveSystemClock(-60);
  expect(getLivePhaseTimes(await relaunchAccount(account))).toEqual([300, 0, 0]);
});

test('one haptic plays when a phase’s time is up', async () => {
  const { services } = await startTestSession();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS - 1000);
  expect(services.haptics.played).toEqual([]);
  await advanceMinutes(5);
  expect(services.haptics.played).toEqual(['success']);
});

test('a tick writes nothing to storage', async () => {
  const { services } = await startTestSession();
  const multiSet = jest.spyOn(services.storage, 'multiSet');
  await jest.advanceTimersByTimeAsync(10_000);
  expect(multiSet).not.toHaveBeenCalled();
});

test.each([
  ['is paused', ({ sessionGuide }) => sessionGuide.pauseSession()],
  ['ends', ({ sessionGuide }) => sessionGuide.endSession()],
  ['is discarded', ({ sessionGuide }) => sessionGuide.discardSession()],
  ['is an hour past its plan', () => advanceMinutes(120)],
  ['belongs to a closed account', ({ lifecycle }) => lifecycle.dispose()],
])('keep-awake is held until the session %s', async (_description, stopSession) => {
  const account = await startTestSession();
  expect(account.services.keepAwake.activeTags.size).toBe(1);
  await stopSession(account);
  expect(account.services.keepAwake.activeTags.size).toBe(0);
});
