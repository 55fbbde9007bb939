import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export type Schedule = { refresh(): Promise<unknown> };

export const createSchedule = (_context: AccountContext, _catalog: Catalog): Schedule => ({
  refresh: async () => {},
});
