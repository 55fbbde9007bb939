import { getPhaseTimes } from '../src/domain/liveSession';
import { createTestServices } from './createTestServices';
import { flushPromises, openTestAccount } from './openTestAccount';
import { buildMethod, MINUTE_MS } from './sessionBuilders';

/** Opens an account and starts a 60-minute session with `buildMethod`'s phases. */
export const startTestSession = async (overrides = {}) => {
  const account = await openTestAccount(createTestServices({ methodPhases: buildMethod() }));
  await account.sessionGuide.startSession({ clientAlias: '', plannedMin: 60, ...overrides });
  await flushPromises();
  return account;
};

export const advanceMinutes = minutes => jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);

/** The seconds per phase that the timers show. */
export const getLivePhaseTimes = ({ stores, sessionGuide }) =>
  getPhaseTimes(stores.liveSession.getState(), sessionGuide.now.getState());
