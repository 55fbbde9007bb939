import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export type SessionGuide = object;

export const createSessionGuide = (
  _context: AccountContext,
  _catalog: Catalog
): SessionGuide => ({});
