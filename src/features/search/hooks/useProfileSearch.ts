import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { useBlockedProfileIds } from '@/features/invitations';
import { getUnloadedState, mapLoadable, type Loadable } from '@/lib/queries';
import { useIsOnline, useSession } from '@/lib/session';
import { useDebouncedValue } from '@/lib/time';

import {
  fetchSearchPage,
  normalizeSearchFilter,
  type PublicProfile,
  type SearchFilter,
  type SearchPage,
} from '../services/profileSearch';
import { pruneSearchCache } from '../services/searchCache';

const TYPING_DEBOUNCE_MS = 250;
const STALE_TIME_MS = 60_000;
const MAX_PAGE_COUNT = 25;

export interface SearchResults {
  profiles: PublicProfile[];
  /** What follows the last profile. `truncated`: more match than one search lists. */
  continuation: 'none' | 'available' | 'failed' | 'truncated';
  fetchNextPage: () => void;
  refresh: () => Promise<unknown>;
}

function getContinuation(
  pages: SearchPage[],
  hasFailed: boolean
): SearchResults['continuation'] {
  if (!pages.at(-1)?.nextCursor) return 'none';
  if (pages.length >= MAX_PAGE_COUNT) return 'truncated';
  return hasFailed ? 'failed' : 'available';
}

export function useProfileSearch({ text, tags }: SearchFilter): Loadable<SearchResults> {
  const session = useSession();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const blockedIds = useBlockedProfileIds();
  const debouncedText = useDebouncedValue(text, TYPING_DEBOUNCE_MS);
  const filter = normalizeSearchFilter({ text: debouncedText, tags });

  const query = useInfiniteQuery({
    queryKey: QUERY_KEYS.profileSearch(filter),
    queryFn: ({ pageParam }: { pageParam: string | null }) => {
      pruneSearchCache(session.queryClient);
      return fetchSearchPage(session, filter, pageParam);
    },
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    staleTime: STALE_TIME_MS,
    enabled: isOnline,
    // The tab stays mounted, so stale results are refetched when it regains focus.
    subscribed: isFocused,
  });

  if (!query.data) {
    return getUnloadedState(query, isOnline);
  }
  const { pages } = query.data;
  return mapLoadable(blockedIds, (ids) => ({
    profiles: pages.flatMap(({ profiles }) => profiles).filter(({ id }) => !ids.has(id)),
    continuation: getContinuation(pages, query.isFetchNextPageError || !isOnline),
    fetchNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    refresh: query.refetch,
  }));
}
