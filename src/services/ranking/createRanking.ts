import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export type Ranking = { hasPendingChange(): boolean; uploadNow(): Promise<void> };

export const createRanking = (_context: AccountContext, _catalog: Catalog): Ranking => ({
  hasPendingChange: () => false,
  uploadNow: async () => {},
});
