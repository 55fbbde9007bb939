import { act, render } from '@testing-library/react-native';
import { AccountManagerContext } from '../src/hooks/useAccountManager';
import { ServicesContext } from '../src/hooks/useServices';
import { AccountRoot } from '../src/navigation/AccountRoot';
import { createAccountManager } from '../src/services/account/createAccountManager';
import { createTestServices } from './createTestServices';
import { flushPromises } from './openTestAccount';

const FRAME_TIME_MS = 20;
const TAB_NAMES = ['Home', 'Course', 'Calendar', 'Session', 'Diary'];

export const advanceTime = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** A screen draws its frame first, then the rest, then what that reads from storage. */
export const advanceFrames = async () => {
  for (let index = 0; index < 3; index++) await advanceTime(FRAME_TIME_MS);
};

/**
 * Renders the signed-in app at the tab or stack screen `name`, after its first sync.
 * `arrange` receives the account before anything is drawn.
 */
export const renderScreen = async (
  name,
  { params = undefined, services = createTestServices(), arrange = undefined } = {}
) => {
  const accountManager = createAccountManager(services);
  await accountManager.start();
  await flushPromises();
  const { account } = accountManager.state.getState();
  account.lifecycle.start();
  await flushPromises();
  await arrange?.(account);

  const routes = TAB_NAMES.includes(name)
    ? [{ name: 'Main', params: { screen: name } }]
    : [{ name: 'Main' }, { name, params }];
  render(
    <ServicesContext value={services}>
      <AccountManagerContext value={accountManager}>
        <AccountRoot account={account} initialRoutes={routes} />
      </AccountManagerContext>
    </ServicesContext>
  );
  await advanceFrames();
  return { account, accountManager, services };
};
