import { buildProject, type Project } from '../../project';
import type { Folder } from '../types';

export function buildFolder(
  id: string,
  parentId: string | null = null,
  overrides: Partial<Folder> = {}
): Folder {
  return { id, name: id, parentId, createdAt: 1, deletedAt: null, ...overrides };
}

export function buildCatalogProject(
  id: string,
  overrides: Partial<Project> = {}
): Project {
  const owner = { id: 'owner', displayName: 'Owner' };
  return {
    ...buildProject({ projectId: id, title: id, owner, createdAt: 1 }),
    ...overrides,
  };
}
