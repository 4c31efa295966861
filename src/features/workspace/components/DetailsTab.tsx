import type { Project } from '@couplet/domain';
import type { ReactElement } from 'react';

import { WritersCard } from '@/features/members';

import { DetailsSummary } from './DetailsSummary';
import { PaddedScrollView } from './PaddedScrollView';

export function DetailsTab({ project }: { project: Project }): ReactElement {
  return (
    <PaddedScrollView>
      <DetailsSummary project={project} />
      <WritersCard project={project} />
    </PaddedScrollView>
  );
}
