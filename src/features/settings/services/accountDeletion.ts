import { deleteAccountCallable } from '@couplet/domain';
import { createStore } from 'zustand';

import { signOutAccount, subscribeToUser } from '@/features/auth';
import { removeAllLocalMedia } from '@/features/media';
import { callFunction } from '@/lib/firebase';
import { defineSessionValue, type Session } from '@/lib/session';

const IS_REQUESTED_KEY = 'isAccountDeletionRequested';
const DELETION_TIMEOUT_MS = 120_000;

/** The request is stored on the phone, so that an interrupted deletion resumes after a restart. */
export const getDeletionStore = defineSessionValue(({ storage }) =>
  createStore(() => ({ isRequested: storage.read<boolean>(IS_REQUESTED_KEY) ?? false }))
);

export function setIsDeletionRequested(session: Session, isRequested: boolean): void {
  session.storage.write(IS_REQUESTED_KEY, isRequested);
  getDeletionStore(session).setState({ isRequested });
}

export async function deleteAccount(session: Session): Promise<void> {
  await callFunction(session, deleteAccountCallable, {}, DELETION_TIMEOUT_MS);
  await signOutAccount(session.dependencies);
}

function clearAccountData(session: Session): void {
  session.mutationQueue.pause();
  session.queryClient.clear();
  session.storage.clear();
  void removeAllLocalMedia(session);
}

/**
 * A finished deletion always ends in a sign-out: by `deleteAccount`, or by Auth itself when
 * the app was closed before the server answered. Returns the unsubscriber.
 */
export function clearAccountDataOnSignOut(session: Session): () => void {
  return subscribeToUser(session.firebase, (user) => {
    if (!user) {
      clearAccountData(session);
    }
  });
}
