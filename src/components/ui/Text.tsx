import type { ReactElement } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
} from 'react-native';

import { FONT_FAMILIES, TONE_COLORS, TYPOGRAPHY, type Tone } from '@/constants/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  tone?: Tone;
  /** Overrides the variant's weight. */
  weight?: keyof typeof FONT_FAMILIES;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for times and shares. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'primary',
  weight,
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        TYPOGRAPHY[variant],
        { color: TONE_COLORS[tone], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
