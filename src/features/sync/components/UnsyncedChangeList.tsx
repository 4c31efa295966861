import type { ReactNode } from 'react';

import { useProjects } from '@/features/project';
import { getLoadedData } from '@/lib/queries';

import { useRegisterRefusalView } from '../hooks/useRefusalVisibility';
import { usePendingTextChanges, useRejectedChanges } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangeCard } from './UnsyncedChangeCard';

interface UnsyncedChangeListProps {
  /** Omit it to list the changes of the whole account. */
  projectId?: string;
}

/** One card for each change, rejected ones first. The parent supplies the gap between them. */
export function UnsyncedChangeList({ projectId }: UnsyncedChangeListProps): ReactNode {
  const changes = [...useRejectedChanges(projectId), ...usePendingTextChanges(projectId)];
  const projects = getLoadedData(useProjects()) ?? [];
  const titleByProjectId = new Map(projects.map(({ id, title }) => [id, title]));
  useRegisterRefusalView();

  return changes.map((change) => (
    <UnsyncedChangeCard
      key={change.id}
      change={change}
      projectTitle={titleByProjectId.get(change.orderingKey)}
    />
  ));
}
