import { COLLECTIONS, type Folder } from '@couplet/domain';
import { randomUUID } from 'expo-crypto';

import { defineOwnCollection, saveOwnDocument } from '@/lib/queries';
import type { Session } from '@/lib/session';

export const folderCollection = defineOwnCollection({
  mutationType: 'writeFolder',
  getCollection: COLLECTIONS.folders,
  getUserText: (folder) => folder.name,
});

export const catalogEntryCollection = defineOwnCollection({
  mutationType: 'writeCatalogEntry',
  getCollection: COLLECTIONS.catalogEntries,
});

export function saveFolder(session: Session, folder: Folder): void {
  saveOwnDocument(session, folderCollection, folder);
}

export function createFolder(
  session: Session,
  name: string,
  parentId: string | null
): void {
  saveFolder(session, {
    id: randomUUID(),
    name,
    parentId,
    createdAt: Date.now(),
    deletedAt: null,
  });
}

export function deleteFolder(session: Session, folder: Folder): void {
  saveFolder(session, { ...folder, deletedAt: Date.now() });
}

/** Changes only this user's catalog; co-writers file the project in their own folders. */
export function moveProject(
  session: Session,
  projectId: string,
  folderId: string | null
): void {
  saveOwnDocument(session, catalogEntryCollection, { id: projectId, folderId });
}
