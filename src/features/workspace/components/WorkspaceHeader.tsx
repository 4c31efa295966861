import type { Project } from '@couplet/domain';
import Lock from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ScreenHeader } from '@/components/ui';
import { AssistantButton } from '@/features/assistant';
import { SaveStatus } from '@/features/sync';

interface WorkspaceHeaderProps {
  project: Project;
  onOpenNotes: () => void;
}

export function WorkspaceHeader({
  project,
  onOpenNotes,
}: WorkspaceHeaderProps): ReactElement {
  const { t } = useTranslation('notes');
  return (
    <ScreenHeader
      title={project.title}
      subtitle={<SaveStatus projectId={project.id} />}
      actions={
        <>
          <IconButton icon={Lock} label={t('title')} onPress={onOpenNotes} />
          <AssistantButton project={project} />
        </>
      }
    />
  );
}
