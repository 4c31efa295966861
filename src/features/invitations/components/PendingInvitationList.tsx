import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ListRow, showErrorToast, showToast } from '@/components/ui';
import { COLORS, RADII, SIZES } from '@/constants/theme';
import { formatDate } from '@/lib/i18n';
import { getLoadedData, useLiveQuery } from '@/lib/queries';
import { useSession } from '@/lib/session';
import { useCurrentTime } from '@/lib/time';

import { useSentInvitations } from '../hooks/useInvitations';
import { defineInviteLinksQuery } from '../services/invitationQueries';
import { getRecipientName, revokeInvitation } from '../services/invitations';
import { revokeInviteLink } from '../services/inviteLinks';
import { listOpenInvitations, listUsableLinks } from '../services/inviteStatus';

interface RevokeButtonProps {
  accessibleName: string;
  successMessage: string;
  onRevoke: () => Promise<void>;
}

function RevokeButton({
  accessibleName,
  successMessage,
  onRevoke,
}: RevokeButtonProps): ReactElement {
  const { t } = useTranslation('invitations');
  const { mutate, isPending } = useMutation({
    mutationFn: onRevoke,
    onSuccess: () => showToast({ message: successMessage }),
    onError: showErrorToast,
  });
  return (
    <Button
      label={t('pending.revoke')}
      aria-label={accessibleName}
      variant="secondary"
      size="small"
      isLoading={isPending}
      onPress={() => mutate()}
    />
  );
}

function PendingAvatar({ icon: Icon }: { icon: LucideIcon }): ReactElement {
  return (
    <View style={styles.avatar}>
      <Icon size={SIZES.iconSmall} color={COLORS.textSecondary} />
    </View>
  );
}

/** The rows that follow the members, for the project's owner. */
export function PendingInvitationList({
  projectId,
}: {
  projectId: string;
}): ReactElement {
  const { t } = useTranslation('invitations');
  const session = useSession();
  const now = useCurrentTime();
  const openInvitations = listOpenInvitations(useSentInvitations(), projectId, now);
  const links = getLoadedData(useLiveQuery(defineInviteLinksQuery(session.uid))) ?? [];

  return (
    <>
      {openInvitations.map(({ invitation, statusText }) => (
        <ListRow
          key={invitation.id}
          title={getRecipientName(invitation)}
          subtitle={statusText}
          leading={<PendingAvatar icon={Mail} />}
          trailing={
            invitation.status === 'pending' && (
              <RevokeButton
                accessibleName={t('pending.revokeInvitation', {
                  name: getRecipientName(invitation),
                })}
                successMessage={t('pending.invitationRevoked')}
                onRevoke={() => revokeInvitation(session, invitation)}
              />
            )
          }
        />
      ))}
      {listUsableLinks(links, projectId, now).map((link) => (
        <ListRow
          key={link.id}
          title={t('link.title')}
          subtitle={t('link.unused', { date: formatDate(link.expiresAt) })}
          leading={<PendingAvatar icon={Link} />}
          trailing={
            <RevokeButton
              accessibleName={t('pending.revokeLink')}
              successMessage={t('pending.linkRevoked')}
              onRevoke={() => revokeInviteLink(session, link)}
            />
          }
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.textTertiary,
  },
});
