import { randomUUID } from 'node:crypto';

import {
  COLLECTIONS,
  DAY_MS,
  type Folder,
  type Profile,
  type Project,
} from '@couplet/domain';

import { setStoredDocument } from './documents';

interface CreateFolderOptions {
  parent?: Folder;
  projects?: readonly Project[];
}

/** Stores a folder of `owner`, and files `projects` in it. */
export async function createFolder(
  owner: Profile,
  name: string,
  { parent, projects = [] }: CreateFolderOptions = {}
): Promise<Folder> {
  const folder: Folder = {
    id: randomUUID(),
    name,
    parentId: parent?.id ?? null,
    createdAt: Math.min(Date.now(), ...projects.map(({ createdAt }) => createdAt)),
    deletedAt: null,
  };
  await setStoredDocument(COLLECTIONS.folders(owner.id), folder);
  for (const { id } of projects) {
    await setStoredDocument(COLLECTIONS.catalogEntries(owner.id), {
      id,
      folderId: folder.id,
    });
  }
  return folder;
}

export function getTimeDaysAgo(dayCount: number): number {
  return Date.now() - dayCount * DAY_MS;
}
