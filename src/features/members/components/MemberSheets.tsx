import type { Project } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  ConfirmSheet,
  showErrorToast,
  showToast,
  type SheetAction,
} from '@/components/ui';
import { getWriter, WriterAvatar } from '@/features/project';
import { useIsOnline, useSession } from '@/lib/session';

import { leaveProject, removeMember, transferOwnership } from '../services/memberChanges';

export interface MemberSheet {
  kind: 'menu' | 'transfer' | 'remove' | 'leave';
  memberId: string;
}

interface MemberSheetsProps {
  project: Project;
  sheet: MemberSheet | null;
  onSheetChange: (sheet: MemberSheet | null) => void;
}

/** A member's menu, and the confirmation of each of its actions. */
export function MemberSheets({
  project,
  sheet,
  onSheetChange,
}: MemberSheetsProps): ReactElement {
  const { t } = useTranslation(['members', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();
  const memberId = sheet?.memberId ?? session.uid;
  const writer = getWriter(project, memberId);
  const name = writer.displayName;
  const isOwner = project.ownerId === session.uid;
  const closeSheet = (): void => onSheetChange(null);

  const leaving = useMutation({
    mutationFn: () => leaveProject(session, project.id),
    onSuccess: () => showToast({ message: t('leave.done', { title: project.title }) }),
    onError: showErrorToast,
  });

  const ownActions: SheetAction[] = [
    {
      label: t('leave.action'),
      subtitle: isOwner ? t('leave.ownerHint') : undefined,
      icon: LogOut,
      isDestructive: true,
      isDisabled: isOwner || !isOnline,
      onPress: () => onSheetChange({ kind: 'leave', memberId }),
    },
  ];
  const cowriterActions: SheetAction[] = [
    {
      label: t('transfer.action'),
      icon: Crown,
      isDisabled: !isOnline,
      onPress: () => onSheetChange({ kind: 'transfer', memberId }),
    },
    {
      label: t('remove.action'),
      icon: UserMinus,
      isDestructive: true,
      isDisabled: !isOnline,
      onPress: () => onSheetChange({ kind: 'remove', memberId }),
    },
  ];

  async function confirmTransfer(): Promise<void> {
    await transferOwnership(session, project.id, memberId);
    showToast({ message: t('transfer.done', { name }) });
  }

  async function confirmRemoval(): Promise<void> {
    await removeMember(session, project.id, memberId);
    showToast({ message: t('remove.done', { name }) });
  }

  return (
    <>
      <ActionSheet
        isOpen={sheet?.kind === 'menu'}
        title={name}
        subtitle={isOnline ? undefined : t('common:needsConnection')}
        headerLeading={<WriterAvatar writer={writer} size="lg" />}
        actions={memberId === session.uid ? ownActions : cowriterActions}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheet?.kind === 'transfer'}
        title={t('transfer.title', { name: writer.firstName })}
        message={t('transfer.message')}
        confirmLabel={t('transfer.action')}
        onConfirm={confirmTransfer}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheet?.kind === 'remove'}
        title={t('remove.title', { name })}
        message={t('remove.message')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        onConfirm={confirmRemoval}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheet?.kind === 'leave'}
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.action')}
        isDestructive
        // The song closes before the response, or it would announce the leave as a removal.
        onConfirm={() => undefined}
        onCompleted={() => {
          leaving.mutate();
          router.dismissTo('/');
        }}
        onClose={closeSheet}
      />
    </>
  );
}
