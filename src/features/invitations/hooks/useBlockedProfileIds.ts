import { useMemo } from 'react';

import { mapLoadable, useOwnDocuments, type Loadable } from '@/lib/queries';

import { blockedProfilesCollection } from '../services/blockedProfiles';

export function useBlockedProfileIds(): Loadable<ReadonlySet<string>> {
  const blockedProfiles = useOwnDocuments(blockedProfilesCollection);
  return useMemo(
    () =>
      mapLoadable(blockedProfiles, (profiles) => new Set(profiles.map(({ id }) => id))),
    [blockedProfiles]
  );
}
