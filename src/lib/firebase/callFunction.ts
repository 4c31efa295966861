import type { CallableContract } from '@couplet/domain';
import { httpsCallable } from 'firebase/functions';

import type { AccountConnection } from './types';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Keeps a request of one account from being sent with the token of the next. */
export async function assertSignedIn({
  uid,
  firebase,
}: AccountConnection): Promise<void> {
  await firebase.auth.authStateReady();
  if (firebase.auth.currentUser?.uid !== uid) {
    throw new Error(`uid ${uid} is no longer signed in`);
  }
}

export async function callFunction<Request, Response>(
  account: AccountConnection,
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS
): Promise<Response> {
  await assertSignedIn(account);
  const callable = httpsCallable<Request, Response>(
    account.firebase.functions,
    contract.name,
    {
      timeout: timeoutMs,
    }
  );
  const { data } = await callable(request);
  return data;
}
