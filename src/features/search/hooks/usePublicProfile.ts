import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { getUnloadedState, type Loadable } from '@/lib/queries';
import { useIsOnline, useSession } from '@/lib/session';

import { fetchPublicProfile, type PublicProfile } from '../services/profileSearch';
import { findCachedProfile } from '../services/searchCache';

/** Opens from the cached search results. Its data is `null` for a hidden or deleted profile. */
export function usePublicProfile(profileId: string): Loadable<PublicProfile | null> {
  const session = useSession();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: QUERY_KEYS.publicProfile(profileId),
    queryFn: () => fetchPublicProfile(session, profileId),
    initialData: () => findCachedProfile(session.queryClient, profileId),
    gcTime: 0,
    enabled: isOnline,
  });

  return query.data === undefined
    ? getUnloadedState(query, isOnline)
    : { status: 'ready', data: query.data, isLive: query.isFetched && !query.error };
}
