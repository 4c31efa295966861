import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, TONE_COLORS, withOpacity, type Tone } from '@/constants/theme';

import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Exclude<Tone, 'inverse' | 'tertiary'>;
  size?: 'small' | 'regular';
  icon?: LucideIcon;
}

/** A read-only label, tinted with its `tone`. */
export function Tag({
  label,
  tone = 'secondary',
  size = 'small',
  icon: Icon,
}: TagProps): ReactElement {
  const color = TONE_COLORS[tone];
  return (
    <View
      style={[styles.tag, styles[size], { backgroundColor: withOpacity(color, 0.15) }]}
    >
      {Icon && <Icon size={13} color={color} />}
      <Text
        variant="small"
        weight="medium"
        tone={tone}
        numberOfLines={1}
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADII.full,
  },
  small: { paddingHorizontal: 9, paddingVertical: 2 },
  regular: { paddingHorizontal: SPACING.md, paddingVertical: 6 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 12 },
});
