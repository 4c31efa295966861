import type { Profile, Project } from '@couplet/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Tag } from '@/components/ui';
import { useIsOnline, useSession } from '@/lib/session';
import { useCurrentTime } from '@/lib/time';

import { useSendInvitation, useSentInvitations } from '../hooks/useInvitations';
import { getInviteStatus } from '../services/inviteStatus';

interface InviteProfileButtonProps {
  project: Project;
  recipient: Pick<Profile, 'id' | 'displayName'>;
  /** `small` fits a search result. */
  size: 'small' | 'regular';
}

/** Invites `recipient` to a known project in one tap, or says why that is not possible. */
export function InviteProfileButton({
  project,
  recipient,
  size,
}: InviteProfileButtonProps): ReactElement {
  const { t } = useTranslation('invitations');
  const { uid } = useSession();
  const isOnline = useIsOnline();
  const { mutate, isPending } = useSendInvitation();
  const now = useCurrentTime();
  const toId = recipient.id;
  const status = getInviteStatus(project, useSentInvitations(), { uid, toId, now });
  const sharedProps = {
    size,
    isLoading: isPending,
    isDisabled: !isOnline || status !== null,
    onPress: () => mutate({ projectId: project.id, toId }),
  };

  if (size === 'regular') {
    return (
      <Button
        {...sharedProps}
        label={status?.text ?? t('inviteToTitle', { title: project.title })}
        icon={status ? undefined : UserPlus}
      />
    );
  }
  if (status) {
    return <Tag label={status.shortText} />;
  }
  return (
    <Button
      {...sharedProps}
      label={t('invite')}
      aria-label={t('inviteName', { name: recipient.displayName })}
    />
  );
}
