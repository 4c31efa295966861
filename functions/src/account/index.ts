import { deleteAccountCallable } from '@couplet/domain';

import { implementAuthCallable, type CallableFunctions } from '../core';
import type { ObjectStorage } from '../media';
import { deleteAccount } from './deleteAccount';

export function createAccountFunctions(objectStorage: ObjectStorage): CallableFunctions {
  return implementAuthCallable(
    deleteAccountCallable,
    async (_request, auth) => {
      await deleteAccount(objectStorage, auth);
      return null;
    },
    { timeoutSeconds: 540 }
  );
}
