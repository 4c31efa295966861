import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import type { LabelledTag } from '../services/profileLabels';
import type { ProfileTag } from '../services/profileSearch';

interface TagFilterRowProps {
  title: string;
  options: LabelledTag[];
  selectedTags: readonly ProfileTag[];
  onToggle: (tag: ProfileTag) => void;
}

export function TagFilterRow({
  title,
  options,
  selectedTags,
  onToggle,
}: TagFilterRowProps): ReactElement {
  return (
    <>
      <Text variant="overline" tone="secondary" style={styles.title}>
        {title}
      </Text>
      <ChipRow label={title}>
        {options.map(({ tag, label }) => (
          <Chip
            key={tag}
            label={label}
            isSelected={selectedTags.includes(tag)}
            onPress={() => onToggle(tag)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, marginHorizontal: SPACING.gutter },
});
