import { createStore } from 'zustand/vanilla';
import {
  clearActiveAccount,
  readActiveAccount,
  writeActiveAccount,
} from '../../store/activeAccountRecord';
import type { AccountStorage } from '../../store/createAccountStorage';
import { createAccountStorage } from '../../store/createAccountStorage';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { AuthUser } from '../../types/backend';
import type { Unsubscribe } from '../../types/device';
import type { Services } from '../../types/services';
import { logWarning } from '../../utils/logWarning';
import { runDetached } from '../../utils/runDetached';
import type { Account } from './openAccount';
import { openAccount } from './openAccount';

export type AccountState =
  | { phase: 'loading' }
  | { phase: 'signedOut'; expiredEmail?: string }
  | { phase: 'open'; account: Account }
  | { phase: 'storageFailure' };

export interface AccountManager {
  state: ReadonlyStore<AccountState>;
  /** Opens the active account without waiting for Auth. Call it again after `storageFailure`. */
  start(): Promise<void>;
  stop(): void;
  /** Deletes the open account's records, files and notifications. */
  signOut(): Promise<void>;
}

export const createAccountManager = (services: Services): AccountManager => {
  const { auth, storage, notifier, mediaFiles } = services;
  const state = createStore<AccountState>(() => ({ phase: 'loading' }));
  // By uid. A storage holds the changes that a full disk left unsaved.
  const expiredStorages = new Map<string, AccountStorage>();
  let lastTransition = Promise.resolve();
  let unsubscribeFromAuth: Unsubscribe | undefined;

  const getOpenAccount = (): Account | undefined => {
    const current = state.getState();
    return current.phase === 'open' ? current.account : undefined;
  };

  const changeState = (nextState: AccountState): void => {
    getOpenAccount()?.lifecycle.dispose();
    state.setState(nextState, true);
  };

  const stop = (): void => {
    unsubscribeFromAuth?.();
    changeState({ phase: 'loading' });
  };

  /** Transitions run one at a time, so that two accounts are never open together. */
  const enqueueTransition = (transition: () => Promise<void>): Promise<void> =>
    (lastTransition = lastTransition.then(transition).catch((error: unknown) => {
      logWarning('Account transition failed', error);
      unsubscribeFromAuth?.();
      changeState({ phase: 'storageFailure' });
    }));

  const openUser = async (user: AuthUser): Promise<void> => {
    const account = await openAccount(services, user, expiredStorages.get(user.uid));
    expiredStorages.delete(user.uid);
    changeState({ phase: 'open', account });
  };

  const finishSignOut = async (uid: string, accountStorage: AccountStorage): Promise<void> => {
    await accountStorage.wipe();
    await mediaFiles.deleteAccountFiles(uid);
    await notifier.cancelAll();
    changeState({ phase: 'signedOut' });
    await auth.signOut();
    await clearActiveAccount(storage);
  };

  const followAuthUser = async (): Promise<void> => {
    if (state.getState().phase === 'storageFailure') return;
    const user = auth.getCurrentUser();
    const account = getOpenAccount();
    if (user && user.uid === account?.uid) return;

    if (account) {
      expiredStorages.set(account.uid, account.storage);
      changeState({ phase: 'signedOut', expiredEmail: account.email });
      await notifier.cancelAll();
      await clearActiveAccount(storage);
    }
    if (user) {
      // On a full disk the user can still get in, and delete downloads to make room.
      const record = { ...user, isSigningOut: false };
      runDetached('Storing the active account', writeActiveAccount(storage, record));
      await openUser(user);
    }
  };

  const restoreActiveAccount = async (): Promise<void> => {
    stop();
    const active = await readActiveAccount(storage);
    if (!active) changeState({ phase: 'signedOut' });
    else if (!active.isSigningOut) await openUser(active);
    else await finishSignOut(active.uid, createAccountStorage(storage, active.uid));
    unsubscribeFromAuth = auth.subscribe(() => void enqueueTransition(followAuthUser));
  };

  const signOut = async (): Promise<void> => {
    const account = getOpenAccount();
    if (!account) return;
    const { uid, email } = account;
    // A full disk must not block the sign-out that frees it.
    await writeActiveAccount(storage, { uid, email, isSigningOut: true }).catch((error: unknown) =>
      logWarning('Storing the sign-out marker failed', error)
    );
    changeState({ phase: 'loading' });
    await finishSignOut(uid, account.storage);
  };

  return {
    state,
    start: () => enqueueTransition(restoreActiveAccount),
    stop: () => void enqueueTransition(async () => stop()),
    signOut: () => enqueueTransition(signOut),
  };
};
