import {
  COLLECTIONS,
  saveProfileCallable,
  type Profile,
  type ProfileFields,
} from '@couplet/domain';

import { callFunction } from '@/lib/firebase';
import { defineLiveDocument, writeCachedData, type LiveQuery } from '@/lib/queries';
import type { Session } from '@/lib/session';

export function defineOwnProfileQuery(uid: string): LiveQuery<Profile | null> {
  return defineLiveDocument(COLLECTIONS.profiles, uid);
}

export async function saveOwnProfile(
  session: Session,
  fields: ProfileFields
): Promise<void> {
  const profile = await callFunction(session, saveProfileCallable, fields);
  writeCachedData(session, defineOwnProfileQuery(session.uid), profile);
}
