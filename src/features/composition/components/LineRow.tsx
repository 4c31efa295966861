import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { useStore } from 'zustand';

import { TextInput, Touchable } from '@/components/ui';
import { COLORS, SIZES, SPACING, withOpacity } from '@/constants/theme';
import { useLine } from '@/features/lyrics';
import { getWriter } from '@/features/project';
import { SyllableCount } from '@/features/rhymes';

import { useEditorContext } from '../hooks/EditorContext';
import { useLineInput } from '../hooks/useLineInput';
import { useLineText } from '../hooks/useLineText';
import type { LineRowContent } from '../services/editorRows';
import type { LinePresence } from '../stores/presenceStore';
import { CowriterCaret } from './CowriterCaret';
import { LineCredit } from './LineCredit';
import { getLyricTextStyle, LINE_HEIGHT } from './rowMetrics';

const NO_PRESENCE: LinePresence = { cursors: [], drafts: [] };

interface LineRowProps extends Omit<LineRowContent, 'type'> {
  rowKey: string;
  onOpenConflict: (conflictId: string) => void;
}

/** Subscribes to its own line, so that a keystroke re-renders no other row. */
export const LineRow = memo(function LineRow(props: LineRowProps): ReactElement {
  const { id, lineId, sectionId, sectionLabel, lineNumber, onOpenConflict } = props;
  const { t } = useTranslation('composition');
  const { editor, participants } = useEditorContext();
  const line = useLine(editor.lyrics, id);
  const isActive = useStore(editor.focus, (state) => state.activeRowId === id);
  const { cursors, drafts } = useStore(
    editor.presence,
    (state) => state.presenceByLineId.get(id) ?? NO_PRESENCE
  );
  const { text, draftWriterId, recordTypedText } = useLineText(line, drafts, isActive);
  const inputRef = useRef<NativeTextInput>(null);
  const inputProps = useLineInput({ ...props, text, inputRef, onTyped: recordTypedText });

  const carets = cursors.map(({ writerId, offset }) => ({
    writer: getWriter({ participants }, writerId),
    offset,
  }));
  const conflictId = line?.conflictId;
  const tintColor = conflictId ? COLORS.warning : carets[0]?.writer.color;
  const placeholder = t(sectionId === null ? 'empty.placeholder' : 'line.placeholder');
  const label =
    sectionId === null
      ? placeholder
      : t('line.label', { section: sectionLabel, number: lineNumber });

  // View flattening would re-parent the input, and so blur it, when the background changes.
  return (
    <View
      collapsable={false}
      style={[
        styles.row,
        isActive && styles.active,
        tintColor !== undefined && { backgroundColor: withOpacity(tintColor, 0.1) },
      ]}
    >
      <LineCredit line={line} draftWriterId={draftWriterId} />
      <View style={styles.text}>
        {carets.map(({ writer, offset }) => (
          <CowriterCaret key={writer.id} writer={writer} text={text} offset={offset} />
        ))}
        <TextInput
          ref={inputRef}
          multiline
          scrollEnabled={false}
          aria-label={label}
          placeholder={lineNumber === 1 && carets.length === 0 ? placeholder : undefined}
          readOnly={lineId !== null && !line}
          style={[getLyricTextStyle(text), line?.deletedAt ? styles.deleted : null]}
          {...inputProps}
        />
      </View>
      <View style={styles.margin}>
        {conflictId ? (
          <Touchable
            label={t('conflict.marker', { line: label })}
            hitSlop={SPACING.xs}
            style={styles.marker}
            onPress={() => onOpenConflict(conflictId)}
          >
            <GitCompareArrows size={SIZES.iconSmall} color={COLORS.warning} />
          </Touchable>
        ) : (
          <SyllableCount text={text} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  active: { backgroundColor: COLORS.card },
  text: { flex: 1 },
  deleted: { color: COLORS.textTertiary },
  margin: { width: 36, minHeight: LINE_HEIGHT, justifyContent: 'center' },
  marker: { height: LINE_HEIGHT, justifyContent: 'center', paddingLeft: SPACING.xs },
});
