import { sumBy } from 'es-toolkit';

import type { Project } from '../project';
import { buildFolderTree, type FolderTree } from './folderTree';
import type { CatalogEntry, Folder } from './types';

interface CatalogItemBase {
  id: string;
  parentId: string | null;
  /** For a folder, the latest of its creation and the edits of everything in it. */
  updatedAt: number;
}

export interface ProjectItem extends CatalogItemBase {
  kind: 'project';
  project: Project;
}

export interface FolderItem extends CatalogItemBase {
  kind: 'folder';
  folder: Folder;
  /** Includes the projects in subfolders. */
  projectCount: number;
}

export type CatalogItem = ProjectItem | FolderItem;

export interface Catalog {
  tree: FolderTree;
  /** The contents of each folder, last edited first. The key `null` is the root. */
  itemsByFolderId: ReadonlyMap<string | null, CatalogItem[]>;
  /** Last deleted first. */
  deletedProjects: Project[];
}

export function compareByLastEdit(first: CatalogItem, second: CatalogItem): number {
  return second.updatedAt - first.updatedAt;
}

export function buildCatalog(
  projects: readonly Project[],
  folders: readonly Folder[],
  entries: readonly CatalogEntry[]
): Catalog {
  const tree = buildFolderTree(folders);
  const folderIdByProjectId = new Map(entries.map(({ id, folderId }) => [id, folderId]));
  const itemsByFolderId = new Map<string | null, CatalogItem[]>(
    [null, ...tree.folderById.keys()].map((folderId) => [folderId, []])
  );

  for (const project of projects.filter(({ deletedAt }) => deletedAt === null)) {
    const { id, updatedAt } = project;
    const parentId = tree.resolveFolderId(folderIdByProjectId.get(id) ?? null);
    itemsByFolderId
      .get(parentId)
      ?.push({ kind: 'project', id, parentId, updatedAt, project });
  }

  /** Adds the subfolders of `parentId` to its items, deepest first, and sorts them. */
  function completeItems(parentId: string | null): CatalogItem[] {
    const items = itemsByFolderId.get(parentId) ?? [];
    for (const folder of tree.childrenByParentId.get(parentId) ?? []) {
      const contents = completeItems(folder.id);
      items.push({
        kind: 'folder',
        id: folder.id,
        parentId,
        updatedAt: Math.max(folder.createdAt, contents[0]?.updatedAt ?? 0),
        folder,
        projectCount: sumBy(contents, (item) =>
          item.kind === 'folder' ? item.projectCount : 1
        ),
      });
    }
    return items.sort(compareByLastEdit);
  }
  completeItems(null);

  const deletedProjects = projects
    .filter(({ deletedAt }) => deletedAt !== null)
    .sort((first, second) => (second.deletedAt ?? 0) - (first.deletedAt ?? 0));
  return { tree, itemsByFolderId, deletedProjects };
}
