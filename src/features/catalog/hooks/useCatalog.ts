import { buildCatalog, type Catalog } from '@couplet/domain';
import { useMemo } from 'react';

import { useProjects } from '@/features/project';
import { getLoadedData, useOwnDocuments, type Loadable } from '@/lib/queries';

import { catalogEntryCollection, folderCollection } from '../services/folders';

/** Waits for the folders and entries too, so that filed projects never flash at the root. */
export function useCatalog(): Loadable<Catalog> {
  const projects = useProjects();
  const folders = useOwnDocuments(folderCollection);
  const entries = useOwnDocuments(catalogEntryCollection);

  return useMemo(() => {
    const parts = [projects, folders, entries];
    const blockingPart = parts.find(
      (part) => part.status === 'error' || part.status === 'loading'
    );
    if (blockingPart) {
      return blockingPart;
    }
    if (parts.every((part) => part.status === 'offline')) {
      return { status: 'offline' };
    }
    return {
      status: 'ready',
      data: buildCatalog(
        getLoadedData(projects) ?? [],
        getLoadedData(folders) ?? [],
        getLoadedData(entries) ?? []
      ),
      isLive: parts.every((part) => part.status === 'ready' && part.isLive),
    };
  }, [projects, folders, entries]);
}
