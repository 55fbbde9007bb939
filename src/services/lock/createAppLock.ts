import type { AccountContext } from '../account/createAccountContext';

export type AppLock = object;

export const createAppLock = (_context: AccountContext): AppLock => ({});
