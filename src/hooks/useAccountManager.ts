import { createContext } from 'react';
import type { AccountManager } from '../services/account/createAccountManager';
import { useRequiredContext } from './useRequiredContext';

export const AccountManagerContext = createContext<AccountManager | undefined>(undefined);

export const useAccountManager = (): AccountManager =>
  useRequiredContext(AccountManagerContext, 'AccountManagerContext');
