import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/ui';
import { addSection, deleteLine, getLine, moveLine } from '@/features/lyrics';
import { playHaptic } from '@/lib/haptics';

import { useEditorContext } from '../hooks/EditorContext';
import { applyCommandResult } from '../services/editorCommands';
import { requestCaret } from '../stores/editor';

/** A strip instead of a sheet, so that the keyboard stays up and a move can be repeated. */
export function LineActions({ lineId }: { lineId: string }): ReactElement {
  const { t } = useTranslation('composition');
  const { editor } = useEditorContext();
  const { lyrics } = editor;

  function handleMove(direction: 'up' | 'down'): void {
    if (moveLine(lyrics, lineId, direction).status === 'applied') playHaptic('selection');
    requestCaret(editor, { lineId, offset: editor.cursor.getState()?.offset ?? 0 });
  }

  function handleAddSection(): void {
    applyCommandResult(
      editor,
      addSection(lyrics, 'verse', getLine(lyrics, lineId)?.sectionId)
    );
  }

  return (
    <ChipRow label={t('toolbar.lineActions')}>
      <Chip icon={ArrowUp} label={t('toolbar.moveUp')} onPress={() => handleMove('up')} />
      <Chip
        icon={ArrowDown}
        label={t('toolbar.moveDown')}
        onPress={() => handleMove('down')}
      />
      <Chip
        icon={Trash}
        label={t('toolbar.deleteLine')}
        onPress={() => applyCommandResult(editor, deleteLine(lyrics, lineId))}
      />
      <Chip icon={Plus} label={t('toolbar.newSection')} onPress={handleAddSection} />
    </ChipRow>
  );
}
