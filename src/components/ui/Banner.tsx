import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  RADII,
  SIZES,
  SPACING,
  TONE_COLORS,
  withOpacity,
  type Tone,
} from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  message: string;
  tone?: Exclude<Tone, 'inverse' | 'tertiary'>;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  tone = 'warning',
  icon: Icon,
  action,
  style,
}: BannerProps): ReactElement {
  const color = TONE_COLORS[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: withOpacity(color, 0.13) }, style]}
    >
      {Icon && <Icon size={SIZES.iconSmall} color={color} />}
      <Text
        variant="small"
        weight="semibold"
        tone={tone}
        style={[styles.message, action && styles.messageBesideAction]}
      >
        {message}
      </Text>
      {action && (
        <Touchable style={styles.action} onPress={action.onPress}>
          <Text variant="control">{action.label}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.cover,
  },
  message: { flexShrink: 1, paddingVertical: 9 },
  messageBesideAction: { flexGrow: 1 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
