import { createStore } from 'zustand/vanilla';
import { shouldLockOnReturn } from '../../domain/appLock';
import type { ReadonlyStore } from '../../store/createRecordStore';
import type { SignInResult } from '../../types/backend';
import type { AuthenticationResult } from '../../types/biometrics';
import type { AppActivity } from '../../types/device';
import { runDetached } from '../../utils/runDetached';
import type { AccountContext } from '../account/createAccountContext';

interface AppLockState {
  isLocked: boolean;
  /** The lock is on and the app is not in front, so the switcher must not see its content. */
  isCovered: boolean;
  /** The phone has no passcode, so the account's password unlocks. */
  needsPassword: boolean;
}

export interface AppLock {
  state: ReadonlyStore<AppLockState>;
  unlock(): Promise<void>;
  unlockWithPassword(password: string): Promise<SignInResult>;
  /** Changes the setting only after a successful prompt. */
  setEnabled(isEnabled: boolean): Promise<AuthenticationResult>;
  disableWithPassword(password: string): Promise<SignInResult>;
}

export const createAppLock = ({ email, services, stores, lifecycle }: AccountContext): AppLock => {
  const { appState, auth, biometrics, screenPrivacy } = services;
  const isEnabled = (): boolean => stores.settings.getState().lockOn;
  const state = createStore<AppLockState>(() => ({
    isLocked: isEnabled(),
    isCovered: false,
    needsPassword: false,
  }));
  let backgroundedAt: number | undefined;
  let isPromptOpen = false;
  let isPromptDue = isEnabled();

  const showPrompt = async (reason: string): Promise<AuthenticationResult> => {
    if (isPromptOpen) return 'failure';
    isPromptOpen = true;
    const result = await biometrics.authenticate(reason);
    isPromptOpen = false;
    if (result === 'success') backgroundedAt = undefined;
    // On iOS the prompt itself makes the app inactive, and an `active` event follows.
    if (appState.getActivity() !== 'inactive') handleActivity(appState.getActivity());
    return result;
  };

  const unlock = async (): Promise<void> => {
    const result = await showPrompt('Unlock Waymark');
    if (result === 'success') state.setState({ isLocked: false, needsPassword: false });
    if (result === 'noPasscode') state.setState({ needsPassword: true });
  };

  const showDuePrompt = (): void => {
    if (!isPromptDue || appState.getActivity() !== 'active') return;
    isPromptDue = false;
    void unlock();
  };

  const handleActivity = (activity: AppActivity): void => {
    // Also during a prompt, whose cancellation the OS may report only when the user returns.
    if (activity === 'background') backgroundedAt ??= Date.now();
    if (isPromptOpen) return;
    if (activity !== 'active') {
      state.setState({ isCovered: isEnabled() });
      return;
    }
    if (isEnabled() && backgroundedAt !== undefined) {
      isPromptDue ||= shouldLockOnReturn(backgroundedAt, Date.now());
    }
    backgroundedAt = undefined;
    state.setState(({ isLocked }) => ({ isLocked: isLocked || isPromptDue, isCovered: false }));
    showDuePrompt();
  };

  const setScreenPrivacy = (isPrivate: boolean): void =>
    runDetached('Setting screen privacy', screenPrivacy.setEnabled(isPrivate));

  const saveSetting = (lockOn: boolean): void => {
    setScreenPrivacy(lockOn);
    runDetached(
      'Saving the lock setting',
      stores.settings.update(settings => ({ ...settings, lockOn }))
    );
  };

  if (isEnabled()) setScreenPrivacy(true);
  lifecycle.onStart(showDuePrompt);
  lifecycle.onDispose(appState.subscribe(handleActivity));
  lifecycle.onDispose(() => setScreenPrivacy(false));

  return {
    state,
    unlock,
    unlockWithPassword: async password => {
      const result = await auth.signIn(email, password);
      if (result === 'success') state.setState({ isLocked: false, needsPassword: false });
      return result;
    },
    setEnabled: async lockOn => {
      const result = await showPrompt(lockOn ? 'Turn on the app lock' : 'Turn off the app lock');
      if (result === 'success') saveSetting(lockOn);
      return result;
    },
    disableWithPassword: async password => {
      const result = await auth.signIn(email, password);
      if (result === 'success') saveSetting(false);
      return result;
    },
  };
};
