import { createContext } from 'react';
import type { Account } from '../services/account/openAccount';
import { useRequiredContext } from './useRequiredContext';

export const OpenAccountContext = createContext<Account | undefined>(undefined);

export const useAccount = (): Account =>
  useRequiredContext(OpenAccountContext, 'OpenAccountContext');
