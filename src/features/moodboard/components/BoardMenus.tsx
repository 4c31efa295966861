import AudioLines from 'lucide-react-native/icons/audio-lines';
import ImageIcon from 'lucide-react-native/icons/image';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Link from 'lucide-react-native/icons/link';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui';
import { getWriter } from '@/features/project';
import { useSession } from '@/lib/session';

import type { BoardPickers } from '../hooks/useBoardPickers';
import type { BoardEntry } from '../hooks/useMoodBoard';
import { setMainTrack } from '../services/boardActions';
import { getEntryTitle } from '../services/entryTitle';
import type { BoardDialogProps } from './boardDialogs';
import { listItemActions } from './itemActions';

interface BoardMenusProps extends BoardDialogProps {
  entries: readonly BoardEntry[];
  pickers: BoardPickers;
}

export function BoardMenus({
  project,
  entries,
  pickers,
  dialog,
  onChangeDialog,
}: BoardMenusProps): ReactElement {
  const { t } = useTranslation(['moodboard', 'common']);
  const session = useSession();
  const closeDialog = (): void => onChangeDialog(null);
  const track = dialog?.kind === 'mainTrackMenu' ? dialog.track : null;
  const entry = dialog?.kind === 'itemMenu' ? dialog.entry : null;

  const addActions: SheetAction[] = [
    { label: t('add.image'), icon: ImageIcon, onPress: pickers.image.openPicker },
    {
      label: t('add.link'),
      icon: Link,
      onPress: () => onChangeDialog({ kind: 'link', item: null }),
    },
    {
      label: t('add.note'),
      icon: StickyNote,
      onPress: () => onChangeDialog({ kind: 'note', item: null }),
    },
    { label: t('add.audio'), icon: AudioLines, onPress: pickers.clip.openPicker },
    {
      label: t('add.recording'),
      icon: Mic,
      onPress: () => onChangeDialog({ kind: 'record', role: 'board' }),
    },
  ];
  const trackActions: SheetAction[] = [
    {
      label: t('mainTrack.replaceWithFile'),
      icon: Upload,
      onPress: pickers.mainTrack.openPicker,
    },
    {
      label: t('mainTrack.replaceWithRecording'),
      icon: Mic,
      onPress: () => onChangeDialog({ kind: 'record', role: 'mainTrack' }),
    },
    {
      label: t('mainTrack.moveToBoard'),
      icon: LayoutGrid,
      onPress: () => setMainTrack(session, project.id, null),
    },
  ];
  if (track?.ownerId === session.uid) {
    trackActions.unshift({
      label: t('common:actions.rename'),
      icon: Pencil,
      onPress: () => onChangeDialog({ kind: 'rename', asset: track }),
    });
  }

  return (
    <>
      <ActionSheet
        isOpen={dialog?.kind === 'add'}
        onClose={closeDialog}
        title={t('add.title')}
        actions={addActions}
      />
      <ActionSheet
        isOpen={track !== null}
        onClose={closeDialog}
        title={track?.name ?? ''}
        subtitle={t('mainTrack.replaceHint')}
        actions={trackActions}
      />
      <ActionSheet
        isOpen={entry !== null}
        onClose={closeDialog}
        title={entry ? getEntryTitle(entry) : ''}
        subtitle={
          entry
            ? t('item.addedBy', {
                name: getWriter(project, entry.item.addedBy).displayName,
              })
            : undefined
        }
        actions={
          entry
            ? listItemActions(
                { session, project, entries, openDialog: onChangeDialog },
                entry
              )
            : []
        }
      />
    </>
  );
}
