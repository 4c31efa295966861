import type { Project } from '@couplet/domain';
import History from 'lucide-react-native/icons/history';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { IconButton, showToast } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { redoEdit, undoEdit, useUndoState, type CommandResult } from '@/features/lyrics';
import { useToolSetting } from '@/features/rhymes';

import { useEditorContext } from '../hooks/EditorContext';
import { applyCommandResult, openSheet, stopEditing } from '../services/editorCommands';
import { AudioButtons } from './AudioButtons';
import { CaretRhymes } from './CaretRhymes';
import { LineActions } from './LineActions';

interface EditorToolbarProps {
  project: Project;
  onHeightChange: (height: number) => void;
}

/** Mounted while a row has the caret. It rides on the keyboard. */
export function EditorToolbar({
  project,
  onHeightChange,
}: EditorToolbarProps): ReactElement {
  const { t } = useTranslation('composition');
  const { editor } = useEditorContext();
  const insets = useSafeAreaInsets();
  const { canUndo, canRedo } = useUndoState(editor.lyrics);
  const lineId = useStore(editor.cursor, (cursor) => cursor?.lineId);
  const showsRhymes = useToolSetting('showsRhymes');
  const [areLineActionsShown, setAreLineActionsShown] = useState(false);

  // Android's back button hides the keyboard without a blur event. iOS hides it under a
  // focused input only for a hardware or floating keyboard, and typing then goes on.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      const isTyping = Platform.OS === 'ios' && TextInput.State.currentlyFocusedInput();
      if (!isTyping) stopEditing(editor);
    });
    return () => subscription.remove();
  }, [editor]);

  function applyHistoryResult(result: CommandResult): void {
    if (result.status === 'unchanged') showToast({ message: t('toolbar.undoSkipped') });
    applyCommandResult(editor, result);
  }

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      style={[styles.surface, { paddingBottom: insets.bottom }]}
    >
      <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}>
        <View style={styles.strip}>
          {areLineActionsShown && lineId !== undefined ? (
            <LineActions lineId={lineId} />
          ) : (
            showsRhymes && <CaretRhymes />
          )}
        </View>
        <View role="toolbar" aria-label={t('toolbar.label')} style={styles.buttons}>
          <IconButton
            icon={Undo}
            variant="ghost"
            tone="primary"
            label={t('toolbar.undo')}
            isDisabled={!canUndo}
            onPress={() => applyHistoryResult(undoEdit(editor.lyrics))}
          />
          <IconButton
            icon={Redo}
            variant="ghost"
            tone="primary"
            label={t('toolbar.redo')}
            isDisabled={!canRedo}
            onPress={() => applyHistoryResult(redoEdit(editor.lyrics))}
          />
          <IconButton
            icon={ListPlus}
            variant="ghost"
            tone={areLineActionsShown ? 'accent' : 'primary'}
            label={t('toolbar.lineActions')}
            aria-expanded={areLineActionsShown}
            isDisabled={lineId === undefined}
            onPress={() => setAreLineActionsShown(!areLineActionsShown)}
          />
          <IconButton
            icon={History}
            variant="ghost"
            tone="primary"
            label={t('toolbar.history')}
            isDisabled={lineId === undefined}
            onPress={() => lineId && openSheet(editor, { type: 'lineHistory', lineId })}
          />
          <AudioButtons project={project} />
          <IconButton
            icon={KeyboardOff}
            variant="ghost"
            tone="primary"
            label={t('toolbar.hideKeyboard')}
            onPress={() => stopEditing(editor)}
          />
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: COLORS.sheet },
  strip: { backgroundColor: COLORS.background },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
});
