import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import { Text } from './Text';

const MAX_COUNT = 99;

interface BadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for a `count` of 0. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <Text variant="caption" weight="bold" tone="inverse" allowFontScaling={false}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 16,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: COLORS.error,
  },
});
