import { COLLECTIONS } from '@couplet/domain';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import {
  createCallableError,
  getDocumentRef,
  readDocument,
  runTransaction,
  type CallerAuth,
} from '../core';
import { deleteUserInvitations } from '../invitations';
import { removeUserObjects, type ObjectStorage } from '../media';
import { hasAuthUser } from '../profile';
import { withdrawFromProjects } from './withdrawFromProjects';

const MAX_SIGN_IN_AGE_SECONDS = 5 * 60;

function assertRecentSignIn({ uid, token }: CallerAuth): void {
  const ageSeconds = Math.floor(Date.now() / 1000) - token.auth_time;
  if (ageSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw createCallableError(
      'recentSignInRequired',
      `uid ${uid} signed in ${ageSeconds} seconds ago, expected at most ${MAX_SIGN_IN_AGE_SECONDS}`
    );
  }
}

function deleteProfile(uid: string): Promise<void> {
  const profileRef = getDocumentRef(COLLECTIONS.profiles, uid);
  return runTransaction(async (transaction) => {
    const profile = await readDocument(profileRef, transaction);
    if (profile) {
      transaction.delete(getDocumentRef(COLLECTIONS.handles, profile.handle));
      transaction.delete(profileRef);
    }
  });
}

/**
 * Every step is idempotent. The profile goes first, because rules and callables refuse a uid
 * without one, so no new data arrives meanwhile. The Auth user goes last, so that the user
 * can still sign in and repeat a request that failed midway.
 */
export async function deleteAccount(
  objectStorage: ObjectStorage,
  auth: CallerAuth
): Promise<void> {
  const { uid } = auth;
  if (!(await hasAuthUser(uid))) {
    return;
  }
  assertRecentSignIn(auth);

  await deleteProfile(uid);
  await deleteUserInvitations(uid);
  await withdrawFromProjects(objectStorage, uid);
  await removeUserObjects(objectStorage, uid);
  await getFirestore().recursiveDelete(getFirestore().doc(`users/${uid}`));
  await getAuth().deleteUser(uid);
}
