import type { AccountContext } from '../account/createAccountContext';
import type { Catalog } from '../catalog/createCatalog';

export type PodcastFeed = { refresh(): Promise<unknown> };

export const createPodcastFeed = (_context: AccountContext, _catalog: Catalog): PodcastFeed => ({
  refresh: async () => {},
});
