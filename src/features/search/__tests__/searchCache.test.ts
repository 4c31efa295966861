import { QueryClient } from '@tanstack/react-query';
import { range } from 'es-toolkit';

import { QUERY_KEYS } from '@/constants/queryKeys';

import { CACHED_SEARCH_COUNT, pruneSearchCache } from '../services/searchCache';

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

function getSearchKey(text: string) {
  return QUERY_KEYS.profileSearch({ text, tags: [] });
}

function buildSearchData(pageCount: number) {
  return {
    pages: range(pageCount).map(() => ({ profiles: [], nextCursor: 'profile-1' })),
    pageParams: range(pageCount).map(() => null),
  };
}

test('drops the oldest search beyond the cached count', () => {
  const queryClient = createQueryClient();
  for (const index of range(CACHED_SEARCH_COUNT + 1)) {
    queryClient.setQueryData(getSearchKey(`name ${index}`), buildSearchData(1), {
      updatedAt: index + 1,
    });
  }

  pruneSearchCache(queryClient);

  expect(queryClient.getQueryCache().getAll()).toHaveLength(CACHED_SEARCH_COUNT);
  expect(queryClient.getQueryData(getSearchKey('name 0'))).toBeUndefined();
});

test('keeps only the first page of a search that is not on screen', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(getSearchKey('zoe'), buildSearchData(3));

  pruneSearchCache(queryClient);

  expect(queryClient.getQueryData(getSearchKey('zoe'))).toEqual(buildSearchData(1));
});
