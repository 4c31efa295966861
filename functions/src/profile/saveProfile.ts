import {
  buildProfileSearchIndex,
  COLLECTIONS,
  type Profile,
  type ProfileFields,
} from '@couplet/domain';

import {
  createCallableError,
  getDocumentRef,
  readDocument,
  runTransaction,
  type CallerAuth,
} from '../core';
import { hasAuthUser } from './authUsers';
import { updateProfileCopies } from './profileCopies';

function writeProfile(fields: ProfileFields, uid: string): Promise<Profile> {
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

export async function saveProfile(
  fields: ProfileFields,
  { uid }: CallerAuth
): Promise<Profile> {
  if (!(await hasAuthUser(uid))) {
    throw createCallableError('accountDeleted', `uid ${uid} has no Auth user`);
  }
  const profile = await writeProfile(fields, uid);
  await updateProfileCopies(profile);
  return profile;
}
