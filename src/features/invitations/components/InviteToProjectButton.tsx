import type { Profile, Project } from '@couplet/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { ProjectPickerSheet } from '@/features/project';
import { useIsOnline, useSession } from '@/lib/session';
import { useCurrentTime } from '@/lib/time';

import { useSendInvitation, useSentInvitations } from '../hooks/useInvitations';
import { getInviteStatus } from '../services/inviteStatus';

interface InviteToProjectButtonProps {
  recipient: Pick<Profile, 'id' | 'displayName'>;
}

/** Invites `recipient` to the project that the user picks. */
export function InviteToProjectButton({
  recipient,
}: InviteToProjectButtonProps): ReactElement {
  const { t } = useTranslation('invitations');
  const { uid } = useSession();
  const isOnline = useIsOnline();
  const sentInvitations = useSentInvitations();
  const { mutate, isPending } = useSendInvitation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const now = useCurrentTime();
  const toId = recipient.id;

  function getProjectStatus(project: Project): { text?: string; isDisabled: boolean } {
    const status = getInviteStatus(project, sentInvitations, { uid, toId, now });
    return { text: status?.text, isDisabled: status !== null };
  }

  return (
    <>
      <Button
        label={t('inviteToProject')}
        icon={UserPlus}
        isLoading={isPending}
        isDisabled={!isOnline}
        onPress={() => setIsPickerOpen(true)}
      />
      <ProjectPickerSheet
        isOpen={isPickerOpen}
        title={t('inviteName', { name: recipient.displayName })}
        subtitle={t('pickSong')}
        getProjectStatus={getProjectStatus}
        onSelect={({ id }) => mutate({ projectId: id, toId })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
