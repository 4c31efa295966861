import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING, TONE_COLORS, type Tone } from '@/constants/theme';

export interface StatusLabelProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
}

export function StatusLabel({ label, tone, icon: Icon }: StatusLabelProps): ReactElement {
  return (
    <View style={styles.status}>
      {Icon && <Icon size={14} color={TONE_COLORS[tone]} />}
      <Text variant="small" weight="medium" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  label: { flexShrink: 1 },
});
