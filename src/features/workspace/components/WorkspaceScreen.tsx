import type { Project } from '@couplet/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadableView, Screen, ScreenHeader } from '@/components/ui';
import { useProject } from '@/features/project';
import { getLoadedData } from '@/lib/queries';

import { DeletedProjectNotice, RemovedMemberNotice } from './ProjectNotices';
import { WorkspaceHeader } from './WorkspaceHeader';
import { WorkspaceSkeleton } from './WorkspaceSkeleton';
import { WorkspaceTabs } from './WorkspaceTabs';

function Workspace({ project }: { project: Project }): ReactElement {
  return (
    <Screen>
      <WorkspaceHeader project={project} />
      <WorkspaceTabs project={project} />
    </Screen>
  );
}

export function WorkspaceScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const loadable = useProject(projectId);
  const project = getLoadedData(loadable);

  if (project && project.deletedAt === null) {
    return <Workspace key={project.id} project={project} />;
  }
  return (
    <Screen>
      <ScreenHeader title={project?.title} />
      <LoadableView loadable={loadable} skeleton={<WorkspaceSkeleton />}>
        {(deletedProject) =>
          deletedProject ? (
            <DeletedProjectNotice project={deletedProject} />
          ) : (
            <RemovedMemberNotice projectId={projectId} />
          )
        }
      </LoadableView>
    </Screen>
  );
}
