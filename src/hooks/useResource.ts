import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { CachedResource } from '../services/account/createCachedResource';

export interface ResourceState<Item> {
  /** Undefined until a stored or fetched copy exists. */
  items: Item[] | undefined;
  /** When the server last confirmed `items`; 0 before that. */
  fetchedAt: number;
  /** The last attempt to fetch failed. `items` still holds the stored copy. */
  hasFailed: boolean;
}

/** Observes `resource`. Its service decides when to fetch. */
export const useResource = <Item>(resource: CachedResource<Item>): ResourceState<Item> => {
  useEffect(() => void resource.load(), [resource]);
  const query = useQuery({ ...resource.queryOptions, enabled: false });
  return {
    items: query.data,
    fetchedAt: query.dataUpdatedAt,
    hasFailed: query.isError || query.failureCount > 0,
  };
};
