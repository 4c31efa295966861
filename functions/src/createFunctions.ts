import { createAccountFunctions } from './account';
import { createInvitationFunctions } from './invitations';
import { createMemberFunctions } from './members';
import { createProfileFunctions } from './profile';
import { createProjectFunctions } from './project';

/** Returns every Cloud Function by its deployed name. */
export function createFunctions(): Record<string, unknown> {
  return {
    ...createProfileFunctions(),
    ...createAccountFunctions(),
    ...createProjectFunctions(),
    ...createMemberFunctions(),
    ...createInvitationFunctions(),
  };
}
