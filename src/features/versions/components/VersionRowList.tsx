import type { Project } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, WordDiffText } from '@/components/ui';
import { COLORS, SPACING, TYPOGRAPHY, withOpacity } from '@/constants/theme';
import { getWriter } from '@/features/project';

import type { VersionRow } from '../services/versionRows';

const CHANGE_COLORS = { none: COLORS.text, removed: COLORS.error, added: COLORS.success };

function Row({ project, row }: { project: Project; row: VersionRow }): ReactElement {
  const { t } = useTranslation('versions');
  const color = CHANGE_COLORS[row.change];
  const author = row.type === 'line' ? getWriter(project, row.line.authorId) : undefined;
  return (
    <View
      style={[
        styles.row,
        row.type === 'heading' && styles.headingRow,
        row.change !== 'none' && { backgroundColor: withOpacity(color, 0.1) },
      ]}
    >
      <Text
        variant="caption"
        weight="bold"
        align="left"
        aria-label={author?.displayName}
        style={[styles.initials, { color: author?.color }]}
      >
        {author?.initials}
      </Text>
      {row.type === 'heading' ? (
        <Text
          role="heading"
          variant="overline"
          tone="secondary"
          style={[styles.text, styles.marginText]}
        >
          {row.label}
        </Text>
      ) : (
        <WordDiffText
          selectable
          text={row.line.text}
          baseText={row.counterpartText ?? row.line.text}
          highlightColor={color}
          style={styles.text}
        />
      )}
      {row.change !== 'none' && (
        <Text variant="caption" style={[styles.marginText, { color }]}>
          {t(`compare.${row.change}`)}
        </Text>
      )}
    </View>
  );
}

export function VersionRowList({
  project,
  rows,
}: {
  project: Project;
  rows: VersionRow[];
}): ReactElement {
  return (
    <FlashList
      data={rows}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <Row project={project} row={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg },
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  headingRow: { marginTop: SPACING.md },
  initials: { minWidth: 26, lineHeight: TYPOGRAPHY.lyric.lineHeight },
  marginText: { lineHeight: TYPOGRAPHY.lyric.lineHeight },
  text: { flex: 1 },
});
