import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export type SealTracker = object;

export const createSealTracker = (_context: AccountContext, _catalog: Catalog): SealTracker => ({});
