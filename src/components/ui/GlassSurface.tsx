import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

/** A floating pill: liquid glass where available, blur on older iOS, and solid elsewhere. */
export function GlassSurface({ style, ...viewProps }: ViewProps): ReactElement {
  if (Platform.OS !== 'ios') {
    return (
      <View style={[styles.pill, styles.outlined, styles.solid, style]} {...viewProps} />
    );
  }
  if (isLiquidGlassAvailable()) {
    return <GlassView colorScheme="dark" style={[styles.pill, style]} {...viewProps} />;
  }
  return (
    <BlurView
      tint="systemChromeMaterialDark"
      intensity={80}
      style={[styles.pill, styles.outlined, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADII.full },
  outlined: { overflow: 'hidden', borderWidth: 1, borderColor: COLORS.borderStrong },
  solid: { backgroundColor: COLORS.sheet },
});
