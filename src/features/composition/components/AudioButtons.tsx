import type { Project } from '@couplet/domain';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, showToast } from '@/components/ui';
import { getLine, getOutline } from '@/features/lyrics';
import { PlayButton } from '@/features/media';
import { useMoodBoard } from '@/features/moodboard';
import { getLoadedData } from '@/lib/queries';

import { useEditorContext } from '../hooks/EditorContext';
import { openSheet } from '../services/editorCommands';
import { getBlankRowId } from '../services/editorRows';
import type { Editor } from '../stores/editor';

function findActiveSectionId({ focus, lyrics }: Editor): string | undefined {
  const rowId = focus.getState().activeRowId ?? '';
  return (
    getLine(lyrics, rowId)?.sectionId ??
    getOutline(lyrics).find(({ id }) => getBlankRowId(id) === rowId)?.id
  );
}

/** Record and play in the toolbar. Without a main track, play takes the top clip of the board. */
export function AudioButtons({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation('composition');
  const { editor } = useEditorContext();
  const board = getLoadedData(useMoodBoard(project));
  const track =
    board?.mainTrack ?? board?.entries.find(({ item }) => item.kind === 'audio')?.asset;

  return (
    <>
      <IconButton
        icon={Mic}
        variant="ghost"
        tone="primary"
        label={t('toolbar.record')}
        onPress={() =>
          openSheet(editor, { type: 'recording', sectionId: findActiveSectionId(editor) })
        }
      />
      {track ? (
        <PlayButton asset={track} variant="ghost" />
      ) : (
        <IconButton
          icon={Play}
          variant="ghost"
          tone="tertiary"
          label={t('toolbar.play')}
          onPress={() => showToast({ message: t('toolbar.nothingToPlay') })}
        />
      )}
    </>
  );
}
