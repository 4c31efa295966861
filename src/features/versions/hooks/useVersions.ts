import { COLLECTIONS, type LyricSection, type Version } from '@couplet/domain';
import { useQuery } from '@tanstack/react-query';

import { QUERY_KEYS } from '@/constants/queryKeys';
import { useIsProjectOnServer } from '@/features/project';
import {
  getUnloadedState,
  mapLoadable,
  useLiveQuery,
  type Loadable,
} from '@/lib/queries';
import { useIsOnline, useSession } from '@/lib/session';

import { defineVersionsQuery, fetchVersionLyrics } from '../services/versions';

/** Newest first. */
export function useVersions(projectId: string): Loadable<Version[]> {
  const isListening = useIsProjectOnServer(projectId);
  return mapLoadable(
    useLiveQuery(defineVersionsQuery(projectId), { isListening }),
    (versions) =>
      [...versions].sort((first, second) => second.createdAt - first.createdAt)
  );
}

/** Kept only while on screen: snapshots would soon outweigh the rest of the phone's cache. */
export function useVersionLyrics(
  projectId: string,
  versionId: string
): Loadable<LyricSection[]> {
  const session = useSession();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: QUERY_KEYS.document(
      COLLECTIONS.versionSnapshots(projectId).path,
      versionId
    ),
    queryFn: () => fetchVersionLyrics(session, projectId, versionId),
    enabled: isOnline,
    staleTime: Infinity,
    gcTime: 0,
  });
  return query.data
    ? { status: 'ready', data: query.data, isLive: true }
    : getUnloadedState(query, isOnline);
}
