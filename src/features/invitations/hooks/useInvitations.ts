import type { Invitation } from '@couplet/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';

import { showErrorToast } from '@/components/ui';
import { getLoadedData, mapLoadable, useLiveQuery, type Loadable } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { showInvitationSent } from '../components/showInvitationSent';
import {
  defineReceivedInvitationsQuery,
  defineSentInvitationsQuery,
} from '../services/invitationQueries';
import { sendInvitation, type InvitationRequest } from '../services/invitations';
import { useBlockedProfileIds } from './useBlockedProfileIds';

/** Pending invitations, newest first, without those from blocked people. */
export function useReceivedInvitations(): Loadable<Invitation[]> {
  const received = useLiveQuery(defineReceivedInvitationsQuery(useSession().uid));
  const blockedIds = useBlockedProfileIds();
  if (blockedIds.status !== 'ready') {
    return blockedIds;
  }
  return mapLoadable(received, (invitations) =>
    orderBy(
      invitations.filter(({ fromId }) => !blockedIds.data.has(fromId)),
      ['createdAt'],
      ['desc']
    )
  );
}

/** Empty until loaded: the list only labels controls, and the server checks every request. */
export function useSentInvitations(): Invitation[] {
  return getLoadedData(useLiveQuery(defineSentInvitationsQuery(useSession().uid))) ?? [];
}

export function useSendInvitation(): UseMutationResult<
  Invitation,
  unknown,
  InvitationRequest
> {
  const session = useSession();
  return useMutation({
    mutationFn: (request: InvitationRequest) => sendInvitation(session, request),
    onSuccess: showInvitationSent,
    onError: showErrorToast,
  });
}
