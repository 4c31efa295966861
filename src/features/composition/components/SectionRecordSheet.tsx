import type { MediaFile, Project } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast, type SheetControlProps } from '@/components/ui';
import { useLyricOutline } from '@/features/lyrics';
import { RecordSheet, useSharedAssets } from '@/features/media';
import { addFileToProject } from '@/features/moodboard';
import { getSectionLabel } from '@/features/project';
import { getLoadedData } from '@/lib/queries';
import { useSession } from '@/lib/session';

import { useEditorContext } from '../hooks/EditorContext';
import { buildRecordingName } from '../services/recordingNames';

interface SectionRecordSheetProps extends SheetControlProps {
  project: Project;
  /** `undefined` in a song without sections. */
  sectionId: string | undefined;
}

export function SectionRecordSheet({
  project,
  sectionId,
  ...sheetProps
}: SectionRecordSheetProps): ReactElement {
  const { t } = useTranslation('composition');
  const session = useSession();
  const outline = useLyricOutline(useEditorContext().editor.lyrics);
  const assets = getLoadedData(useSharedAssets(project.id)) ?? [];
  const section = outline.find(({ id }) => id === sectionId);
  const name = buildRecordingName(
    section ? getSectionLabel(section) : t('recording.wholeSong'),
    assets.map((asset) => asset.name)
  );

  function saveRecording(file: MediaFile): void {
    addFileToProject(session, project.id, { ...file, name }, 'board');
    showToast({ message: t('recording.saved', { name }), tone: 'success' });
  }

  return (
    <RecordSheet
      {...sheetProps}
      title={name}
      hint={t('recording.hint')}
      onRecorded={saveRecording}
    />
  );
}
