import {
  buildProfileSearchIndex,
  COLLECTIONS,
  type Profile,
  type ProfileFields,
} from '@couplet/domain';
import { getAuth } from 'firebase-admin/auth';

import {
  createCallableError,
  getDocumentRef,
  readDocument,
  runTransaction,
  type CallerAuth,
} from '../core';

async function assertAuthUserExists(uid: string): Promise<void> {
  const { users } = await getAuth().getUsers([{ uid }]);
  if (users.length === 0) {
    throw createCallableError('accountDeleted', `uid ${uid} has no Auth user`);
  }
}

export async function saveProfile(
  fields: ProfileFields,
  { uid }: CallerAuth
): Promise<Profile> {
  await assertAuthUserExists(uid);
  const profileRef = getDocumentRef(COLLECTIONS.profiles, uid);
  const handleRef = getDocumentRef(COLLECTIONS.handles, fields.handle);

  return runTransaction(async (transaction) => {
    const storedProfile = await readDocument(profileRef, transaction);
    const reservation = await readDocument(handleRef, transaction);
    if (reservation && reservation.profileId !== uid) {
      throw createCallableError('handleTaken', `handle ${fields.handle} is reserved`);
    }

    const profile: Profile = {
      ...fields,
      ...buildProfileSearchIndex(fields),
      id: uid,
      createdAt: storedProfile?.createdAt ?? Date.now(),
    };
    if (storedProfile && storedProfile.handle !== fields.handle) {
      transaction.delete(getDocumentRef(COLLECTIONS.handles, storedProfile.handle));
    }
    transaction.set(handleRef, { id: fields.handle, profileId: uid });
    transaction.set(profileRef, profile);
    return profile;
  });
}
