import { LIMITS } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, PromptSheet } from '@/components/ui';
import { RecordSheet, renameSharedAsset } from '@/features/media';
import { getWriter } from '@/features/project';
import { useSession } from '@/lib/session';

import { addFileToProject, removeMoodItem, saveMoodItem } from '../services/boardActions';
import type { BoardDialogProps } from './boardDialogs';
import { ImageViewer } from './ImageViewer';
import { LinkSheet } from './LinkSheet';

/** The tab's forms, recorder, confirmation and image viewer. */
export function BoardSheets({
  project,
  dialog,
  onChangeDialog,
}: BoardDialogProps): ReactElement {
  const { t } = useTranslation(['moodboard', 'common']);
  const session = useSession();
  const projectId = project.id;
  const closeDialog = (): void => onChangeDialog(null);
  const note = dialog?.kind === 'note' ? dialog.item : null;
  const link = dialog?.kind === 'link' ? dialog.item : null;
  const renamedAsset = dialog?.kind === 'rename' ? dialog.asset : null;
  const removedEntry = dialog?.kind === 'confirmRemoval' ? dialog.entry : null;
  const recordingRole = dialog?.kind === 'record' ? dialog.role : 'board';

  return (
    <>
      <PromptSheet
        isOpen={dialog?.kind === 'note'}
        onClose={closeDialog}
        title={t(note ? 'note.editTitle' : 'note.addTitle')}
        subtitle={t('note.subtitle')}
        label={t('note.label')}
        submitLabel={t(note ? 'common:actions.save' : 'add.submit')}
        characterLimit={LIMITS.shortTextLength}
        initialValue={note?.text ?? ''}
        inputProps={{ multiline: true, placeholder: t('note.placeholder') }}
        onSubmit={(text) =>
          saveMoodItem(session, projectId, { ...note, kind: 'note', text, url: null })
        }
      />
      <LinkSheet
        isOpen={dialog?.kind === 'link'}
        onClose={closeDialog}
        item={link}
        onSave={(fields) =>
          saveMoodItem(session, projectId, { ...link, kind: 'link', ...fields })
        }
      />
      <PromptSheet
        isOpen={renamedAsset !== null}
        onClose={closeDialog}
        title={t('common:actions.rename')}
        label={t('item.name')}
        submitLabel={t('common:actions.save')}
        characterLimit={LIMITS.titleLength}
        initialValue={renamedAsset?.name}
        onSubmit={(name) =>
          renamedAsset &&
          renameSharedAsset(session, { projectId, assetId: renamedAsset.id, name })
        }
      />
      <RecordSheet
        isOpen={dialog?.kind === 'record'}
        onClose={closeDialog}
        title={t(`record.${recordingRole}.title`)}
        hint={t(`record.${recordingRole}.hint`)}
        onRecorded={(file) => addFileToProject(session, projectId, file, recordingRole)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={removedEntry !== null}
        onClose={closeDialog}
        title={t(`removal.title.${removedEntry?.item.kind ?? 'note'}`)}
        message={t('removal.message')}
        confirmLabel={t('common:actions.remove')}
        onConfirm={() =>
          removedEntry &&
          removeMoodItem(session, projectId, removedEntry.item.id, removedEntry.asset)
        }
      />
      {dialog?.kind === 'image' && (
        <ImageViewer
          asset={dialog.asset}
          caption={t('item.addedBy', {
            name: getWriter(project, dialog.asset.ownerId).displayName,
          })}
          onClose={closeDialog}
        />
      )}
    </>
  );
}
