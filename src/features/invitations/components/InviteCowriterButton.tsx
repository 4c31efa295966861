import { HOURLY_RATE_LIMITS, isProjectFull, LIMITS, type Project } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Link from 'lucide-react-native/icons/link';
import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, type SheetAction } from '@/components/ui';
import { useIsProjectOnServer } from '@/features/project';
import { useIsOnline, useSession } from '@/lib/session';

import { useSentInvitations } from '../hooks/useInvitations';
import { createInviteLink } from '../services/inviteLinks';
import { InviteByHandleSheet } from './InviteByHandleSheet';
import { InviteLinkSheet } from './InviteLinkSheet';

/** Returns why nobody can be invited right now, or `null`. */
function useInviteUnavailableMessage(project: Project): string | null {
  const { t } = useTranslation(['invitations', 'common']);
  const isOnline = useIsOnline();
  const isOnServer = useIsProjectOnServer(project.id);
  const sentInvitations = useSentInvitations();
  if (!isOnline || !isOnServer) {
    return t('common:needsConnection');
  }
  return isProjectFull(project, sentInvitations)
    ? t('menu.full', { limit: LIMITS.memberCount })
    : null;
}

/** The owner's Invite button, with the three ways to invite. */
export function InviteCowriterButton({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('invitations');
  const session = useSession();
  const unavailableMessage = useInviteUnavailableMessage(project);
  const [openSheet, setOpenSheet] = useState<'menu' | 'handle' | 'link' | null>(null);
  const linkCreation = useMutation({
    mutationFn: () => createInviteLink(session, project.id),
  });
  const closeSheet = (): void => setOpenSheet(null);

  const actions: SheetAction[] = [
    {
      label: t('menu.find'),
      subtitle: t('menu.findHint'),
      icon: Search,
      onPress: () => router.push(`/project/${project.id}/find`),
    },
    {
      label: t('menu.handle'),
      subtitle: t('menu.handleHint'),
      icon: AtSign,
      onPress: () => setOpenSheet('handle'),
    },
    {
      label: t('menu.link'),
      subtitle: t('menu.linkHint'),
      icon: Link,
      onPress: () => {
        linkCreation.mutate();
        setOpenSheet('link');
      },
    },
  ];

  return (
    <>
      <Button
        label={t('invite')}
        icon={UserPlus}
        size="small"
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={t('menu.title')}
        subtitle={
          unavailableMessage ?? t('menu.limit', { limit: HOURLY_RATE_LIMITS.invitation })
        }
        actions={actions.map((action) => ({
          ...action,
          isDisabled: unavailableMessage !== null,
        }))}
        onClose={closeSheet}
      />
      <InviteByHandleSheet
        isOpen={openSheet === 'handle'}
        project={project}
        onClose={closeSheet}
      />
      <InviteLinkSheet
        isOpen={openSheet === 'link'}
        projectTitle={project.title}
        invite={linkCreation.data}
        error={linkCreation.error}
        onRetry={() => linkCreation.mutate()}
        onClose={closeSheet}
      />
    </>
  );
}
