import { COLLECTIONS, type CallableContract, type Profile } from '@couplet/domain';
import {
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { ValidationError } from 'yup';

import { getDocumentRef, readDocument } from './database';
import { createCallableError } from './errors';

export type CallerAuth = NonNullable<CallableRequest['auth']>;

/** Callable functions by their deployed name. */
export type CallableFunctions = Record<
  string,
  CallableFunction<unknown, Promise<unknown>>
>;

async function parseRequest<Request>(
  contract: CallableContract<Request, unknown>,
  data: unknown
): Promise<Request> {
  try {
    return await contract.parseRequest(data);
  } catch (error) {
    if (error instanceof ValidationError) {
      throw createCallableError('invalidRequest', `${contract.name}: ${error.message}`);
    }
    throw error;
  }
}

/** For the callables that must work without a profile: creating one and deleting the account. */
export function implementAuthCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handleRequest: (request: Request, auth: CallerAuth) => Promise<NoInfer<Response>>,
  options: CallableOptions = {}
): CallableFunctions {
  const callable = onCall<unknown>(options, async ({ auth, data }) => {
    if (!auth) {
      throw createCallableError(
        'unauthenticated',
        `${contract.name} requires an ID token`
      );
    }
    return handleRequest(await parseRequest(contract, data), auth);
  });
  return { [contract.name]: callable };
}

/**
 * Validates the request and requires the caller's profile to exist, because the ID token
 * of a deleted account stays valid for up to an hour.
 */
export function implementCallable<Request, Response>(
  contract: CallableContract<Request, Response>,
  handleRequest: (request: Request, caller: Profile) => Promise<NoInfer<Response>>,
  options: CallableOptions = {}
): CallableFunctions {
  return implementAuthCallable(
    contract,
    async (request, { uid }) => {
      const caller = await readDocument(getDocumentRef(COLLECTIONS.profiles, uid));
      if (!caller) {
        throw createCallableError('profileRequired', `uid ${uid} has no profile`);
      }
      return handleRequest(request, caller);
    },
    options
  );
}
