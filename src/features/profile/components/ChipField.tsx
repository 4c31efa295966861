import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

interface ChipFieldProps {
  label: string;
  counter?: string;
  children: ReactNode;
}

/** A group of chips, labelled like a TextField. */
export function ChipField({ label, counter, children }: ChipFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <Text variant="small" weight="medium" tone="secondary">
          {label}
        </Text>
        <Text variant="small" tone="tertiary" isTabular>
          {counter}
        </Text>
      </View>
      <ChipGroup label={label}>{children}</ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
});
