import { compact } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter } from '@/features/project';

import { useEditorContext } from '../hooks/EditorContext';
import { openSheet } from '../services/editorCommands';
import { CREDIT_WIDTH, LINE_HEIGHT } from './rowMetrics';

interface LineCreditProps {
  /** `null` for a line that has no history yet. */
  lineId: string | null;
  authorId: string | undefined;
  editorId: string | undefined;
}

export const LineCredit = memo(function LineCredit({
  lineId,
  authorId,
  editorId,
}: LineCreditProps): ReactElement {
  const { t } = useTranslation('composition');
  const { editor, participants } = useEditorContext();
  const writers = compact([authorId, editorId]).map((id) =>
    getWriter({ participants }, id)
  );
  const [author, lastEditor] = writers.map((writer) => writer.displayName);
  if (!author) return <View style={styles.credit} />;

  return (
    <Touchable
      label={
        lastEditor
          ? t('line.editedBy', { author, editor: lastEditor })
          : t('line.writtenBy', { author })
      }
      accessibilityHint={t('line.historyHint')}
      hitSlop={SPACING.xs}
      style={styles.credit}
      onPress={() => lineId && openSheet(editor, { type: 'lineHistory', lineId })}
    >
      {writers.map(({ id, initials, color }) => (
        <Text
          key={id}
          variant="caption"
          weight="bold"
          align="left"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.initials, { color }]}
        >
          {initials}
        </Text>
      ))}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  credit: {
    width: CREDIT_WIDTH,
    minHeight: LINE_HEIGHT,
    paddingLeft: SPACING.gutter,
    justifyContent: 'center',
  },
  initials: { lineHeight: 13, letterSpacing: 0.3 },
});
