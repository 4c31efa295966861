import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type ViewStyle } from 'react-native';

import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  TONE_COLORS,
  withOpacity,
  type Tone,
} from '@/constants/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { tone: 'inverse', surface: { backgroundColor: COLORS.text } },
  secondary: {
    tone: 'primary',
    surface: { backgroundColor: withOpacity(COLORS.text, 0.13) },
  },
  outline: {
    tone: 'primary',
    surface: { borderWidth: 1, borderColor: withOpacity(COLORS.text, 0.24) },
  },
  ghost: { tone: 'secondary', surface: { paddingHorizontal: SPACING.sm } },
  destructive: {
    tone: 'error',
    surface: { backgroundColor: withOpacity(COLORS.error, 0.12) },
  },
} satisfies Record<string, { tone: Tone; surface: ViewStyle }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { tone, surface } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.target, isLoading && styles.loading, style]}
      {...touchableProps}
    >
      <View style={[styles.surface, styles[size], surface]}>
        {isLoading && <ActivityIndicator aria-hidden color={TONE_COLORS[tone]} />}
        {Icon && !isLoading && (
          <Icon size={isSmall ? SIZES.iconSmall : SIZES.icon} color={TONE_COLORS[tone]} />
        )}
        <Text
          variant={isSmall ? 'control' : 'label'}
          tone={tone}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
  },
  loading: { opacity: 0.8 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  regular: {
    minHeight: SIZES.control,
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
  },
  small: { minHeight: 36, gap: 6, paddingHorizontal: 14, paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});
