import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { TextInput, Touchable } from '@/components/ui';
import { COLORS, SIZES, SPACING, withOpacity } from '@/constants/theme';
import { getWriter } from '@/features/project';
import { SyllableCount } from '@/features/rhymes';

import { useEditorContext } from '../hooks/EditorContext';
import { useLineInput } from '../hooks/useLineInput';
import type { LineRowContent } from '../services/editorRows';
import type { LinePresence } from '../stores/presenceStore';
import { CowriterCaret } from './CowriterCaret';
import { LineCredit } from './LineCredit';
import { getLyricTextStyle, LINE_HEIGHT } from './rowMetrics';

export interface LineRowProps extends Omit<LineRowContent, 'type'> {
  rowKey: string;
  onOpenConflict: (conflictId: string) => void;
}

interface LineRowViewProps extends LineRowProps {
  text: string;
  authorId: string | undefined;
  editorId: string | undefined;
  conflictId: string | null;
  cursors: LinePresence['cursors'];
  isActive: boolean;
  isDeleted: boolean;
  /** A co-writer's new line that the server has yet to store. */
  isDraftOnly: boolean;
  onTyped: (lineId: string, text: string) => void;
}

export const LineRowView = memo(function LineRowView(
  props: LineRowViewProps
): ReactElement {
  const { id, sectionId, sectionLabel, lineNumber, onOpenConflict } = props;
  const { text, authorId, editorId, conflictId, cursors } = props;
  const { isActive, isDeleted, isDraftOnly } = props;
  const { t } = useTranslation('composition');
  const { participants } = useEditorContext();
  const inputRef = useRef<NativeTextInput>(null);
  const inputProps = useLineInput({ ...props, inputRef });

  const carets = cursors.map(({ writerId, offset }) => ({
    writer: getWriter({ participants }, writerId),
    offset,
  }));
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
      <LineCredit
        lineId={isDraftOnly ? null : id}
        authorId={authorId}
        editorId={editorId}
      />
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
          readOnly={isDraftOnly}
          style={[getLyricTextStyle(text), isDeleted && styles.deleted]}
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
