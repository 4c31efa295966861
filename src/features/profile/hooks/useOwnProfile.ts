import type { Profile } from '@couplet/domain';
import { createContext, use } from 'react';

/** The shell provides it once the profile exists, around every screen but Profile setup. */
export const OwnProfileContext = createContext<Profile | null>(null);

export function useOwnProfile(): Profile {
  const profile = use(OwnProfileContext);
  if (!profile) {
    throw new Error('useOwnProfile was called outside OwnProfileContext');
  }
  return profile;
}
