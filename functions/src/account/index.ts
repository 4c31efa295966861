import { deleteAccountCallable } from '@couplet/domain';

import { implementAuthCallable, type CallableFunctions } from '../core';
import { deleteAccount } from './deleteAccount';

export function createAccountFunctions(): CallableFunctions {
  return implementAuthCallable(
    deleteAccountCallable,
    async (_request, auth) => {
      await deleteAccount(auth);
      return null;
    },
    { timeoutSeconds: 540 }
  );
}
