import type { CatalogItem, Folder } from '@couplet/domain';
import { router } from 'expo-router';

import { showUndoToast } from '@/components/ui';
import {
  deleteProject,
  duplicateProject,
  restoreProject,
  updateProjectDetails,
} from '@/features/project';
import { i18n } from '@/lib/i18n';
import type { Session } from '@/lib/session';

import { deleteFolder, moveProject, saveFolder } from './folders';

export function openProject(projectId: string): void {
  router.navigate(`/project/${projectId}`);
}

export function openItem(item: CatalogItem): void {
  if (item.kind === 'folder') {
    router.navigate(`/folder/${item.id}`);
  } else {
    openProject(item.id);
  }
}

export function renameItem(session: Session, item: CatalogItem, name: string): void {
  if (item.kind === 'folder') {
    saveFolder(session, { ...item.folder, name });
  } else {
    updateProjectDetails(session, { projectId: item.id, changes: { title: name } });
  }
}

function setItemParent(
  session: Session,
  item: CatalogItem,
  parentId: string | null
): void {
  if (item.kind === 'folder') {
    saveFolder(session, { ...item.folder, parentId });
  } else {
    moveProject(session, item.id, parentId);
  }
}

/** A `destination` of `null` is the root. */
export function moveItem(
  session: Session,
  item: CatalogItem,
  destination: Folder | null
): void {
  setItemParent(session, item, destination?.id ?? null);
  const name = destination?.name ?? i18n.t('title', { ns: 'catalog' });
  showUndoToast(i18n.t('move.moved', { ns: 'catalog', name }), () =>
    setItemParent(session, item, item.parentId)
  );
}

export function deleteItem(session: Session, item: CatalogItem): void {
  const message = i18n.t(`${item.kind}.deleted`, { ns: 'catalog' });
  if (item.kind === 'folder') {
    deleteFolder(session, item.folder);
    showUndoToast(message, () => saveFolder(session, item.folder));
  } else {
    deleteProject(session, item.id);
    showUndoToast(message, () => restoreProject(session, item.id));
  }
}

/** Files the duplicate in the folder of the original. */
export async function duplicateItem(
  session: Session,
  item: CatalogItem,
  duplicate: { duplicateId: string; title: string }
): Promise<void> {
  await duplicateProject(session, { projectId: item.id, ...duplicate });
  if (item.parentId !== null) {
    moveProject(session, duplicate.duplicateId, item.parentId);
  }
}
