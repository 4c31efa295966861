import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable, WordDiffText } from '@/components/ui';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { WriterAvatar, type Writer } from '@/features/project';

interface ConflictSideCardProps {
  writer: Writer | null;
  caption: string;
  text: string;
  /** The words that differ from this text are marked. */
  otherText: string;
  /** Makes the card one option of a choice. */
  choice?: { isSelected: boolean; onSelect: () => void };
}

export function ConflictSideCard(props: ConflictSideCardProps): ReactElement {
  const { writer, caption, text, otherText, choice } = props;
  const { t } = useTranslation('composition');
  const content = (
    <>
      <View style={styles.header}>
        {writer && <WriterAvatar writer={writer} size="xs" />}
        <Text variant="small" tone="secondary" style={styles.caption}>
          {caption}
        </Text>
        {choice?.isSelected && <Check size={SIZES.icon} color={COLORS.text} />}
      </View>
      {text.trim() === '' ? (
        <Text tone="tertiary">{t('conflict.emptyText')}</Text>
      ) : (
        <WordDiffText text={text} baseText={otherText} highlightColor={writer?.color} />
      )}
    </>
  );
  if (!choice) return <View style={styles.card}>{content}</View>;

  return (
    <Touchable
      role="radio"
      aria-checked={choice.isSelected}
      style={[styles.card, choice.isSelected && styles.selected]}
      onPress={choice.onSelect}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: COLORS.borderStrong,
    backgroundColor: COLORS.card,
  },
  selected: { borderColor: COLORS.text },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 22 },
  caption: { flex: 1 },
});
