import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import type { Loadable } from '@/lib/queries';
import { useIsOnline, useSession } from '@/lib/session';

import { fetchPublicProfile, type PublicProfile } from '../services/profileSearch';
import { findCachedProfile } from '../services/searchCache';

/** Opens from the cached search results. Its data is `null` for a hidden or deleted profile. */
export function usePublicProfile(profileId: string): Loadable<PublicProfile | null> {
  const session = useSession();
  const isOnline = useIsOnline();
  const { data, error, isFetched, refetch } = useQuery({
    queryKey: QUERY_KEYS.publicProfile(profileId),
    queryFn: () => fetchPublicProfile(session, profileId),
    initialData: () => findCachedProfile(session.queryClient, profileId),
    gcTime: 0,
    enabled: isOnline,
  });

  if (data !== undefined) {
    return { status: 'ready', data, isLive: isFetched && !error };
  }
  if (!isOnline) {
    return { status: 'offline' };
  }
  return error
    ? { status: 'error', error, retry: () => void refetch() }
    : { status: 'loading' };
}
