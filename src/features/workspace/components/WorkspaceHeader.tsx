import type { Project } from '@couplet/domain';
import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ui';
import { SaveStatus } from '@/features/sync';

export function WorkspaceHeader({ project }: { project: Project }): ReactElement {
  return (
    <ScreenHeader
      title={project.title}
      subtitle={<SaveStatus projectId={project.id} />}
    />
  );
}
