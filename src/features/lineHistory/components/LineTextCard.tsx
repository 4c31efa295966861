import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Text, WordDiffText } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { WriterAvatar, type Writer } from '@/features/project';

interface LineTextCardProps {
  writer: Writer;
  /** Replaces the writer's name. */
  title?: string;
  caption: string;
  text: string;
  /** The words that differ from it are marked in the writer's colour. */
  baseText?: string;
  /** Buttons beside the writer. */
  children?: ReactNode;
}

export function LineTextCard(props: LineTextCardProps): ReactElement {
  const {
    writer,
    title = writer.displayName,
    caption,
    text,
    baseText = text,
    children,
  } = props;
  const { t } = useTranslation('lineHistory');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <WriterAvatar writer={writer} size="sm" />
        <View style={styles.credit}>
          <Text variant="small" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="small" tone="secondary">
            {caption}
          </Text>
        </View>
        {children}
      </View>
      {text.trim() === '' ? (
        <Text tone="tertiary">{t('emptyText')}</Text>
      ) : (
        <WordDiffText text={text} baseText={baseText} highlightColor={writer.color} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  credit: { flex: 1 },
});
