import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, TONE_COLORS, type Tone } from '@/constants/theme';

import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { defaultTone: 'inverse', backgroundColor: COLORS.text },
  secondary: { defaultTone: 'primary', backgroundColor: COLORS.fill },
  ghost: { defaultTone: 'secondary', backgroundColor: 'transparent' },
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
  /** The visible diameter. The touch target is never smaller than SIZES.touchTarget. */
  size?: number;
  /** Fills the icon's outline, as for play and pause. */
  isFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  variant = 'secondary',
  tone,
  size = SIZES.touchTarget,
  isFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { defaultTone, backgroundColor } = VARIANTS[variant];
  const color = TONE_COLORS[tone ?? defaultTone];
  return (
    <Touchable style={[styles.target, style]} {...touchableProps}>
      <View style={[styles.surface, { width: size, height: size, backgroundColor }]}>
        <Icon
          size={Math.min(size / 2, 26)}
          color={color}
          fill={isFilled ? color : 'none'}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
