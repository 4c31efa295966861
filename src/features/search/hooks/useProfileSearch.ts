import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { useBlockedProfileIds } from '@/features/invitations';
import { mapLoadable, type Loadable } from '@/lib/queries';
import { useIsOnline, useSession } from '@/lib/session';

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

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), TYPING_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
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
  const filter = normalizeSearchFilter({ text: useDebouncedText(text), tags });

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
    if (!isOnline) return { status: 'offline' };
    return query.isError
      ? { status: 'error', error: query.error, retry: () => void query.refetch() }
      : { status: 'loading' };
  }
  const { pages } = query.data;
  return mapLoadable(blockedIds, (ids) => ({
    profiles: pages.flatMap(({ profiles }) => profiles).filter(({ id }) => !ids.has(id)),
    continuation: getContinuation(pages, query.isFetchNextPageError || !isOnline),
    fetchNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
    refresh: query.refetch,
  }));
}
