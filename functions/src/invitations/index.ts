import {
  acceptInvitationCallable,
  acceptInviteLinkCallable,
  createInviteLinkCallable,
  declineInvitationCallable,
  inviteByHandleCallable,
  inviteProfileCallable,
  previewInviteLinkCallable,
  revokeInvitationCallable,
  revokeInviteLinkCallable,
} from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { acceptInvitation, declineInvitation } from './answerInvitations';
import {
  acceptInviteLink,
  createInviteLink,
  previewInviteLink,
  revokeInviteLink,
} from './inviteLinks';
import { inviteByHandle, inviteProfile, revokeInvitation } from './sendInvitations';

export { deleteProjectInvitations, deleteUserInvitations } from './deleteInvitations';

export function createInvitationFunctions(): CallableFunctions {
  return {
    ...implementCallable(inviteProfileCallable, inviteProfile),
    ...implementCallable(inviteByHandleCallable, inviteByHandle),
    ...implementCallable(revokeInvitationCallable, revokeInvitation),
    ...implementCallable(acceptInvitationCallable, acceptInvitation),
    ...implementCallable(declineInvitationCallable, declineInvitation),
    ...implementCallable(createInviteLinkCallable, createInviteLink),
    ...implementCallable(revokeInviteLinkCallable, revokeInviteLink),
    ...implementCallable(previewInviteLinkCallable, previewInviteLink),
    ...implementCallable(acceptInviteLinkCallable, acceptInviteLink),
  };
}
