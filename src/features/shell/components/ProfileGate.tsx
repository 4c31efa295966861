import type { ReactElement, ReactNode } from 'react';

import { defineOwnProfileQuery, OwnProfileContext } from '@/features/profile';
import { getLoadedData, useLiveQuery } from '@/lib/queries';
import { useSession } from '@/lib/session';

/** Renders `children` once the user has a profile, or else Profile setup. */
export function ProfileGate({ children }: { children: ReactNode }): ReactElement | null {
  const profile = getLoadedData(useLiveQuery(defineOwnProfileQuery(useSession().uid)));
  return profile ? (
    <OwnProfileContext value={profile}>{children}</OwnProfileContext>
  ) : null;
}
