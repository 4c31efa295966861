import { saveProfileCallable } from '@couplet/domain';

import { implementAuthCallable, type CallableFunctions } from '../core';
import { saveProfile } from './saveProfile';

export { hasAuthUser } from './authUsers';
export { listCreditingProjects } from './profileCopies';

export function createProfileFunctions(): CallableFunctions {
  return implementAuthCallable(saveProfileCallable, saveProfile);
}
