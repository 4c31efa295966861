import type { Project } from '@couplet/domain';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui';
import { WritersCard } from '@/features/members';
import { ShareLyricsRow } from '@/features/sharing';
import { ExportSplitSheetRow, SplitsCard } from '@/features/splits';
import { ExportTranslationRow } from '@/features/translation';
import { VersionsRow } from '@/features/versions';

import { DetailsSummary } from './DetailsSummary';
import { PaddedScrollView } from './PaddedScrollView';

export function DetailsTab({ project }: { project: Project }): ReactElement {
  return (
    <PaddedScrollView>
      <DetailsSummary project={project} />
      <WritersCard project={project} />
      <SplitsCard project={project} />
      <ListGroup>
        <VersionsRow projectId={project.id} />
        <ExportSplitSheetRow project={project} />
        <ExportTranslationRow projectId={project.id} />
        <ShareLyricsRow project={project} />
      </ListGroup>
    </PaddedScrollView>
  );
}
