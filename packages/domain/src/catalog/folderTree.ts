import { LIMITS } from '../core';
import type { Folder } from './types';

/** The folders that are not deleted. Each `parentId` is `null` or another folder of the tree. */
export interface FolderTree {
  folderById: ReadonlyMap<string, Folder>;
  childrenByParentId: ReadonlyMap<string | null, Folder[]>;
  /** Maps a deleted folder to its nearest remaining ancestor, and an unknown one to the root. */
  resolveFolderId: (folderId: string | null) => string | null;
}

export type FolderMoveError = 'intoItself' | 'tooDeep';

/** Two offline phones can each make a valid move that together form a cycle. */
function findCyclicFolderIds(folderById: ReadonlyMap<string, Folder>): Set<string> {
  const visitedIds = new Set<string>();
  const cyclicIds = new Set<string>();
  for (const startId of folderById.keys()) {
    const path: string[] = [];
    let folderId: string | null = startId;
    while (folderId !== null && !visitedIds.has(folderId)) {
      visitedIds.add(folderId);
      path.push(folderId);
      folderId = folderById.get(folderId)?.parentId ?? null;
    }
    if (folderId !== null && path.includes(folderId)) {
      path.slice(path.indexOf(folderId)).forEach((id) => cyclicIds.add(id));
    }
  }
  return cyclicIds;
}

export function buildFolderTree(storedFolders: readonly Folder[]): FolderTree {
  const storedFolderById = new Map(storedFolders.map((folder) => [folder.id, folder]));
  const cyclicIds = findCyclicFolderIds(storedFolderById);

  function resolveParentId(folder: Folder): string | null {
    return cyclicIds.has(folder.id) ? null : resolveFolderId(folder.parentId);
  }

  function resolveFolderId(folderId: string | null): string | null {
    const folder = folderId === null ? undefined : storedFolderById.get(folderId);
    if (!folder) {
      return null;
    }
    return folder.deletedAt === null ? folder.id : resolveParentId(folder);
  }

  const folderById = new Map<string, Folder>();
  const childrenByParentId = new Map<string | null, Folder[]>();
  for (const storedFolder of storedFolders) {
    if (storedFolder.deletedAt === null) {
      const folder = { ...storedFolder, parentId: resolveParentId(storedFolder) };
      const siblings = childrenByParentId.get(folder.parentId) ?? [];
      siblings.push(folder);
      childrenByParentId.set(folder.parentId, siblings);
      folderById.set(folder.id, folder);
    }
  }
  return { folderById, childrenByParentId, resolveFolderId };
}

/** The folders from the top level down to `folderId`. Its length is the folder's depth. */
export function getFolderPath(tree: FolderTree, folderId: string | null): Folder[] {
  const folder = folderId === null ? undefined : tree.folderById.get(folderId);
  return folder ? [...getFolderPath(tree, folder.parentId), folder] : [];
}

/** The number of levels that a folder and its descendants take up. */
function getSubtreeHeight(tree: FolderTree, folderId: string): number {
  const children = tree.childrenByParentId.get(folderId) ?? [];
  return 1 + Math.max(0, ...children.map(({ id }) => getSubtreeHeight(tree, id)));
}

export function canCreateFolderIn(tree: FolderTree, parentId: string | null): boolean {
  return getFolderPath(tree, parentId).length < LIMITS.folderDepth;
}

/** Returns `null` when `folderId` can move into `parentId`. */
export function getFolderMoveError(
  tree: FolderTree,
  folderId: string,
  parentId: string | null
): FolderMoveError | null {
  const parentPath = getFolderPath(tree, parentId);
  if (parentPath.some(({ id }) => id === folderId)) {
    return 'intoItself';
  }
  const depth = parentPath.length + getSubtreeHeight(tree, folderId);
  return depth > LIMITS.folderDepth ? 'tooDeep' : null;
}

/** Lists each folder before its children, and siblings by name. Top-level folders have depth 1. */
export function flattenFolderTree(
  tree: FolderTree,
  parentId: string | null = null,
  depth = 1
): { folder: Folder; depth: number }[] {
  return [...(tree.childrenByParentId.get(parentId) ?? [])]
    .sort((first, second) => first.name.localeCompare(second.name))
    .flatMap((folder) => [
      { folder, depth },
      ...flattenFolderTree(tree, folder.id, depth + 1),
    ]);
}
