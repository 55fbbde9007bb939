import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { AccountStorage } from '../../store/createAccountStorage';
import { createAccountStorage } from '../../store/createAccountStorage';
import type { AccountStores } from '../../store/createAccountStores';
import { createAccountStores } from '../../store/createAccountStores';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { AuthUser } from '../../types/backend';
import type { Services } from '../../types/services';
import { runDetached } from '../../utils/runDetached';
import type { Lifecycle } from './createLifecycle';
import { createLifecycle } from './createLifecycle';

const MAX_QUERY_RETRY_COUNT = 2;

/** What every feature of an open account receives. Nothing in it is shared with another uid. */
export interface AccountContext extends AuthUser {
  services: Services;
  storage: AccountStorage;
  stores: AccountStores;
  queryClient: QueryClient;
  lifecycle: Lifecycle;
  /** The phone's setting, read again on foreground. */
  is24HourClock: ReadonlyStore<boolean>;
}

export const createAccountContext = (
  services: Services,
  { uid, email }: AuthUser,
  storage: AccountStorage = createAccountStorage(services.storage, uid)
): AccountContext => {
  const lifecycle = createLifecycle(services);
  const is24HourClock = createStore(() => services.localization.uses24HourClock());
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        gcTime: Infinity,
        retry: failureCount =>
          failureCount < MAX_QUERY_RETRY_COUNT &&
          lifecycle.connectivity.getState().connectionType !== 'none',
      },
    },
  });

  const retryFailedWrites = (): void => runDetached('Storage retry', storage.retryFailedWrites());

  lifecycle.onReconnect(() => runDetached('Reconnect', services.content.resetConnection()));
  lifecycle.onForeground(() => {
    is24HourClock.setState(services.localization.uses24HourClock());
    runDetached('Token refresh', services.auth.refreshToken());
  });
  lifecycle.onForeground(retryFailedWrites);
  lifecycle.onBackground(retryFailedWrites);
  lifecycle.onDispose(() => queryClient.clear());

  const stores = createAccountStores(storage);
  return { uid, email, services, storage, stores, queryClient, lifecycle, is24HourClock };
};
