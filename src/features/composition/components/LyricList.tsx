import { groupBy } from 'es-toolkit';
import {
  Fragment,
  useCallback,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { SPACING } from '@/constants/theme';

import { useEditorContext } from '../hooks/EditorContext';
import { useEditorRows } from '../hooks/useEditorRows';
import { stopEditing } from '../services/editorCommands';
import type { EditorRow } from '../services/editorRows';
import { EmptySongHint } from './EmptySongHint';
import { LineRow } from './LineRow';
import { LyricsFooter } from './LyricsFooter';
import { LINE_HEIGHT } from './rowMetrics';
import { SectionMenu } from './SectionMenu';
import { SectionRow } from './SectionRow';

/** Keeps the view still when a co-writer adds or removes lines above it. */
const VISIBLE_CONTENT_ANCHOR = { minIndexForVisible: 0 };

interface LyricListProps {
  /** The height of what rides on the keyboard, which must not cover the caret either. */
  toolbarHeight: number;
  onOpenConflict: (conflictId: string) => void;
}

export function LyricList({
  toolbarHeight,
  onOpenConflict,
}: LyricListProps): ReactElement {
  const { editor } = useEditorContext();
  const rows = useEditorRows(editor);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [menuSectionId, setMenuSectionId] = useState<string | null>(null);
  const isEmptySong = rows[0]?.type === 'line';

  // After Return the focused input moves without a focus event, which the view would miss.
  useEffect(
    () =>
      editor.focus.subscribe(({ caretRequest }) => {
        if (caretRequest?.shouldFocus) {
          requestAnimationFrame(() => scrollViewRef.current?.assureFocusedInputVisible());
        }
      }),
    [editor]
  );

  const openSectionMenu = useCallback(
    (sectionId: string) => {
      stopEditing(editor);
      setMenuSectionId(sectionId);
    },
    [editor]
  );

  function renderRow({ key, ...row }: EditorRow): ReactElement {
    return row.type === 'section' ? (
      <SectionRow key={key} id={row.id} label={row.label} onOpenMenu={openSectionMenu} />
    ) : (
      <LineRow key={key} rowKey={key} {...row} onOpenConflict={onOpenConflict} />
    );
  }

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={toolbarHeight + LINE_HEIGHT}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={VISIBLE_CONTENT_ANCHOR}
        contentContainerStyle={[isEmptySong && styles.emptySong, styles.content]}
      >
        {Object.entries(groupBy(rows, (row) => row.groupIndex)).map(
          ([groupKey, groupRows]) => (
            <Fragment key={groupKey}>{groupRows.map(renderRow)}</Fragment>
          )
        )}
        <LyricsFooter />
        {isEmptySong && <EmptySongHint />}
      </KeyboardAwareScrollView>
      <SectionMenu sectionId={menuSectionId} onClose={() => setMenuSectionId(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxl },
  emptySong: { flexGrow: 1, paddingTop: SPACING.lg },
});
