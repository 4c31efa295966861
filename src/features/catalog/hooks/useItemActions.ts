import type { CatalogItem, Project } from '@couplet/domain';
import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { getWriter } from '@/features/project';
import { i18n } from '@/lib/i18n';
import { useIsOnline, useSession } from '@/lib/session';

import { deleteItem } from '../services/itemActions';
import type { ItemDialog } from './useItemDialog';

function getDeleteHint(project: Project, uid: string): string | undefined {
  if (project.ownerId !== uid) {
    const name = getWriter(project, project.ownerId).displayName;
    return i18n.t('project.ownerOnly', { ns: 'catalog', name });
  }
  return project.memberIds.length > 1
    ? i18n.t('project.sharedDeleteHint', { ns: 'catalog' })
    : undefined;
}

export function useItemActions(
  item: CatalogItem,
  openSheet: ItemDialog['openSheet']
): SheetAction[] {
  const { t } = useTranslation(['catalog', 'common']);
  const session = useSession();
  const isOnline = useIsOnline();

  const commonActions: SheetAction[] = [
    {
      label: t('common:actions.rename'),
      icon: PencilLine,
      onPress: () => openSheet('rename'),
    },
    { label: t('move.action'), icon: FolderInput, onPress: () => openSheet('move') },
  ];
  const deleteAction: SheetAction = {
    label: t('common:actions.delete'),
    icon: Trash,
    isDestructive: true,
    onPress: () => deleteItem(session, item),
  };

  if (item.kind === 'folder') {
    return [...commonActions, { ...deleteAction, subtitle: t('folder.deleteHint') }];
  }
  return [
    ...commonActions,
    {
      label: t('project.duplicate'),
      subtitle: isOnline ? undefined : t('common:needsConnection'),
      icon: Copy,
      isDisabled: !isOnline,
      onPress: () => openSheet('duplicate'),
    },
    {
      ...deleteAction,
      subtitle: getDeleteHint(item.project, session.uid),
      isDisabled: item.project.ownerId !== session.uid,
    },
  ];
}
