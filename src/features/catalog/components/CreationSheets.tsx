import { LIMITS } from '@couplet/domain';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Music from 'lucide-react-native/icons/music';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { useNewIdeaActions } from '@/features/ideas';
import { useOwnProfile } from '@/features/profile';
import { createProject } from '@/features/project';
import { useSession } from '@/lib/session';

import { createFolder, moveProject } from '../services/folders';
import { openProject } from '../services/itemActions';
import { NameSheet } from './NameSheet';

export type CreationSheetName = 'menu' | 'project' | 'folder';

interface CreationSheetsProps {
  sheetName: CreationSheetName | null;
  /** The folder that receives the new item. `null` is the root. */
  parentId: string | null;
  canCreateFolder: boolean;
  onChangeSheet: (sheetName: CreationSheetName | null) => void;
}

export function CreationSheets({
  sheetName,
  parentId,
  canCreateFolder,
  onChangeSheet,
}: CreationSheetsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const session = useSession();
  const profile = useOwnProfile();
  const newIdeaActions = useNewIdeaActions();
  const createdProjectIdRef = useRef('');
  const close = (): void => onChangeSheet(null);

  function handleSubmitProject(title: string): void {
    createdProjectIdRef.current = createProject(session, profile, title);
    if (parentId !== null) {
      moveProject(session, createdProjectIdRef.current, parentId);
    }
  }

  return (
    <>
      <ActionSheet
        isOpen={sheetName === 'menu'}
        title={t('create.menu')}
        actions={[
          {
            label: t('create.project'),
            icon: Music,
            onPress: () => onChangeSheet('project'),
          },
          {
            label: t('create.folder'),
            subtitle: canCreateFolder
              ? undefined
              : t('move.tooDeep', { limit: LIMITS.folderDepth }),
            icon: FolderPlus,
            isDisabled: !canCreateFolder,
            onPress: () => onChangeSheet('folder'),
          },
          // Ideas are not filed in folders.
          ...(parentId === null ? newIdeaActions : []),
        ]}
        onClose={close}
      />
      <NameSheet
        kind="project"
        isOpen={sheetName === 'project'}
        title={t('create.project')}
        subtitle={t('create.projectHint')}
        submitLabel={t('create.submit')}
        onSubmit={handleSubmitProject}
        onCompleted={() => openProject(createdProjectIdRef.current)}
        onClose={close}
      />
      <NameSheet
        kind="folder"
        isOpen={sheetName === 'folder'}
        title={t('create.folder')}
        subtitle={t('create.folderHint')}
        submitLabel={t('create.submit')}
        onSubmit={(name) => createFolder(session, name, parentId)}
        onClose={close}
      />
    </>
  );
}
