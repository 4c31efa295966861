import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { QUERY_KEYS } from '@/constants/queryKeys';

import type { PublicProfile, SearchPage } from './profileSearch';

export const CACHED_SEARCH_COUNT = 10;

type SearchData = InfiniteData<SearchPage>;

/**
 * Keeps the first page of the latest searches that are not on screen, and drops the rest.
 * `gcTime` cannot do this: a query restored from storage gets the client's infinite default.
 */
export function pruneSearchCache(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  const queries = orderBy(
    queryCache.findAll({ queryKey: QUERY_KEYS.profileSearches(), type: 'inactive' }),
    [({ state }) => state.dataUpdatedAt],
    ['desc']
  );
  for (const query of queries.slice(CACHED_SEARCH_COUNT)) {
    queryCache.remove(query);
  }
  for (const { queryKey, state } of queries.slice(0, CACHED_SEARCH_COUNT)) {
    queryClient.setQueryData<SearchData>(
      queryKey,
      (data) =>
        data && {
          pages: data.pages.slice(0, 1),
          pageParams: data.pageParams.slice(0, 1),
        },
      { updatedAt: state.dataUpdatedAt }
    );
  }
}

export function findCachedProfile(
  queryClient: QueryClient,
  profileId: string
): PublicProfile | undefined {
  return queryClient
    .getQueriesData<SearchData>({ queryKey: QUERY_KEYS.profileSearches() })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ profiles }) => profiles)
    .find(({ id }) => id === profileId);
}
