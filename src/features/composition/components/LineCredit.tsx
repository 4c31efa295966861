import type { Line } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { getWriter } from '@/features/project';

import { useEditorContext } from '../hooks/EditorContext';
import { openSheet } from '../services/editorCommands';
import { CREDIT_WIDTH, LINE_HEIGHT } from './rowMetrics';

interface LineCreditProps {
  line: Pick<Line, 'id' | 'authorId' | 'lastEditorId' | 'contributorIds'> | undefined;
  draftWriterId: string | null;
}

/** The author, then the latest other writer. A line that never held text has no credit. */
function listCreditedIds({ line, draftWriterId }: LineCreditProps): string[] {
  if (!line || line.contributorIds.length === 0)
    return draftWriterId ? [draftWriterId] : [];
  const editorId = [draftWriterId, line.lastEditorId, ...line.contributorIds].find(
    (id) => id !== null && id !== line.authorId
  );
  return editorId ? [line.authorId, editorId] : [line.authorId];
}

export function LineCredit(props: LineCreditProps): ReactElement {
  const { t } = useTranslation('composition');
  const { editor, participants } = useEditorContext();
  const { line } = props;
  const writers = listCreditedIds(props).map((id) => getWriter({ participants }, id));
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
      onPress={() => line && openSheet(editor, { type: 'lineHistory', lineId: line.id })}
    >
      {writers.map(({ id, initials, color }) => (
        <Text
          key={id}
          variant="caption"
          weight="bold"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.initials, { color }]}
        >
          {initials}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: {
    width: CREDIT_WIDTH,
    minHeight: LINE_HEIGHT,
    paddingLeft: SPACING.gutter,
    justifyContent: 'center',
  },
  initials: { lineHeight: 13, letterSpacing: 0.3 },
});
