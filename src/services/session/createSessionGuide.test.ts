import { createTestServices } from '../../../test/createTestServices';
import { flushPromises, openTestAccount, relaunchAccount } from '../../../test/openTestAccount';
import { buildSessionSeries, saveSessions } from '../../../test/progressBuilders';
import { buildMethod, MINUTE_MS } from '../../../test/sessionBuilders';
import {
  advanceMinutes,
  getLivePhaseTimes,
  startTestSession,
} from '../../../test/startTestSession';

const listSessions = async ({ stores }) => {
  await stores.coachingSessions.load();
  return [...stores.coachingSessions.getState().records.values()];
};

describe('method', () => {
  test('is cached in order at sign-in, for an offline launch', async () => {
    const services = createTestServices({ methodPhases: buildMethod().reverse() });
    const account = await openTestAccount(services);
    services.network.setConnectionType('none');
    const { sessionGuide } = await relaunchAccount(account);
    await sessionGuide.method.load();
    expect(sessionGuide.method.getItems()).toEqual(buildMethod());
  });

  test('a change does not affect the live session', async () => {
    const { services, sessionGuide, stores } = await startTestSession();
    services.school.methodPhases = [];
    await sessionGuide.method.refresh();
    expect(stores.liveSession.getState().phases).toHaveLength(3);
  });
});

describe('start', () => {
  test.each([29, 121, NaN])('rejects a plannedMin of %d', async plannedMin => {
    await expect(startTestSession({ plannedMin })).rejects.toThrow('plannedMin must be from 30');
  });

  test('a second start keeps the live session', async () => {
    const { sessionGuide, stores } = await startTestSession({ clientAlias: 'First' });
    await sessionGuide.startSession({ clientAlias: 'Second', plannedMin: 30 });
    expect(stores.liveSession.getState().clientAlias).toBe('First');
  });
});

describe('phases', () => {
  test('a phase does not advance in overtime', async () => {
    const account = await startTestSession();
    await advanceMinutes(12);
    expect(getLivePhaseTimes(account)).toEqual([720, 0, 0]);
  });

  test('returning to a phase adds to its time', async () => {
    const account = await startTestSession();
    for (const phaseIndex of [2, 0]) {
      await advanceMinutes(1);
      account.sessionGuide.goToPhase(phaseIndex);
    }
    await advanceMinutes(2);
    expect(getLivePhaseTimes(account)).toEqual([180, 0, 60]);
  });

  test('phase changes between whole seconds lose no time', async () => {
    const account = await startTestSession();
    for (let changeCount = 0; changeCount < 10; changeCount += 1) {
      await jest.advanceTimersByTimeAsync(900);
      account.sessionGuide.goToPhase(0);
    }
    expect(getLivePhaseTimes(account)).toEqual([9, 0, 0]);
  });

  test('paused time is not counted', async () => {
    const account = await startTestSession();
    await advanceMinutes(2);
    account.sessionGuide.pauseSession();
    await advanceMinutes(30);
    account.sessionGuide.resumeSession();
    await advanceMinutes(1);
    expect(getLivePhaseTimes(account)).toEqual([180, 0, 0]);
  });

  test('a kill at minute 47 keeps the phase, the notes and the times', async () => {
    const account = await startTestSession();
    await advanceMinutes(20);
    account.sessionGuide.goToPhase(1);
    await account.sessionGuide.saveText('notes', 'Zażółć 👩🏽‍🏫\n مرحبا ');
    await advanceMinutes(27);

    const relaunched = await relaunchAccount(account);

    expect(relaunched.stores.liveSession.getState()).toMatchObject({
      phaseIndex: 1,
      notes: 'Zażółć 👩🏽‍🏫\n مرحبا ',
    });
    expect(getLivePhaseTimes(relaunched)).toEqual([1200, 1620, 0]);
  });
});

describe('end', () => {
  test('stores the record with the plan that it ran with', async () => {
    const startedAt = Date.now();
    const account = await startTestSession({ clientAlias: ' Anna ', plannedMin: 30 });
    await account.sessionGuide.saveText('goal', 'Decide');
    await advanceMinutes(11);
    await account.sessionGuide.endSession();

    expect(await listSessions(await relaunchAccount(account))).toEqual([
      {
        id: expect.any(String),
        clientAlias: 'Anna',
        startedAt,
        endedAt: startedAt + 11 * MINUTE_MS,
        plannedMin: 30,
        phaseTimes: [660, 0, 0],
        phases: [
          { name: 'Open', plannedSec: 300 },
          { name: 'Explore', plannedSec: 900 },
          { name: 'Close', plannedSec: 600 },
        ],
        notes: '',
        goal: 'Decide',
      },
    ]);
  });

  test('a forgotten session ends at the given time', async () => {
    const account = await startTestSession();
    const endedAt = Date.now() + 55 * MINUTE_MS;
    jest.setSystemTime(Date.now() + 600 * MINUTE_MS);
    await account.sessionGuide.endSession(endedAt);
    expect(await listSessions(account)).toMatchObject([{ endedAt, phaseTimes: [3300, 0, 0] }]);
  });

  test('ending twice stores one record', async () => {
    const account = await startTestSession();
    await Promise.all([account.sessionGuide.endSession(), account.sessionGuide.endSession()]);
    expect(await listSessions(account)).toHaveLength(1);
  });

  test('a full disk keeps the session live and paused, for a retry', async () => {
    const account = await startTestSession();
    await advanceMinutes(5);
    account.services.storage.faults.isDiskFull = true;
    await expect(account.sessionGuide.endSession()).rejects.toThrow('disk is full');
    expect(await listSessions(account)).toEqual([]);

    await advanceMinutes(10);
    account.services.storage.faults.isDiskFull = false;
    await account.sessionGuide.endSession();

    expect(await listSessions(account)).toMatchObject([{ phaseTimes: [300, 0, 0] }]);
  });

  test('a kill between the two writes leaves one record and no live session', async () => {
    const account = await startTestSession();
    jest.spyOn(account.stores.liveSession, 'set').mockResolvedValue();
    await account.sessionGuide.endSession();

    const relaunched = await relaunchAccount(account);

    expect(relaunched.stores.liveSession.getState()).toBeNull();
    expect(await listSessions(relaunched)).toHaveLength(1);
  });

  test('discarding stores nothing', async () => {
    const account = await startTestSession();
    account.sessionGuide.discardSession();
    await flushPromises();

    const relaunched = await relaunchAccount(account);

    expect(relaunched.stores.liveSession.getState()).toBeNull();
    expect(await listSessions(relaunched)).toEqual([]);
  });
});

test('adding a session again after a full disk stores one record', async () => {
  const account = await openTestAccount();
  const period = { startedAt: Date.now() - 45 * MINUTE_MS, endedAt: Date.now() };
  const input = { clientAlias: 'Bo', notes: '', period };
  account.services.storage.faults.isDiskFull = true;
  await expect(account.sessionGuide.addSession(input)).rejects.toThrow('disk is full');

  account.services.storage.faults.isDiskFull = false;
  await account.sessionGuide.addSession(input);
  await account.storage.retryFailedWrites();

  expect(await listSessions(await relaunchAccount(account))).toMatchObject([
    { ...period, phaseTimes: [] },
  ]);
});

test('an added session counts toward a practice seal', async () => {
  const account = await openTestAccount();
  await saveSessions(account, buildSessionSeries(24));
  const period = { startedAt: Date.now() - 10 * MINUTE_MS, endedAt: Date.now() };

  await account.sessionGuide.addSession({ clientAlias: '', notes: '', period });
  await flushPromises();

  expect(account.seals.store.get('practice:25')).toBeDefined();
});

test('awards no practice seal for a 25th session that could not be stored', async () => {
  const account = await startTestSession();
  await saveSessions(account, buildSessionSeries(24));
  await advanceMinutes(10);
  account.services.storage.faults.isDiskFull = true;

  await expect(account.sessionGuide.endSession()).rejects.toThrow('full');
  await flushPromises();

  expect(account.seals.store.get('practice:25')).toBeUndefined();
});
