import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, withOpacity } from '@/constants/theme';

import { getCoverGradient, hashId } from './identityColors';

/** The widths of the three lyric bars, as fractions of the cover's size. */
const BAR_PATTERNS = [
  [0.36, 0.56, 0.38],
  [0.46, 0.3, 0.38],
  [0.32, 0.48, 0.3],
  [0.28, 0.3, 0.42],
  [0.54, 0.4, 0.26],
] as const;

interface ProjectCoverProps {
  projectId: string;
  size?: number;
  /** Overrides the gradient derived from `projectId`, for illustrations. */
  gradient?: readonly [string, string];
  style?: StyleProp<ViewStyle>;
}

export function ProjectCover({
  projectId,
  size = 56,
  gradient = getCoverGradient(projectId),
  style,
}: ProjectCoverProps): ReactElement {
  const barWidths =
    BAR_PATTERNS[hashId(projectId) % BAR_PATTERNS.length] ?? BAR_PATTERNS[0];
  const frame = {
    width: size,
    height: size,
    gap: size * 0.085,
    padding: size * 0.2,
    borderRadius: size * 0.21,
  };
  return (
    <LinearGradient
      aria-hidden
      colors={gradient}
      start={{ x: 0.1, y: 0 }}
      end={{ x: 0.9, y: 1 }}
      style={[styles.cover, frame, style]}
    >
      {barWidths.map((width, index) => (
        <View
          key={index}
          style={[styles.bar, { width: size * width, height: size * 0.072 }]}
        />
      ))}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  cover: { justifyContent: 'flex-end' },
  bar: { borderRadius: RADII.full, backgroundColor: withOpacity(COLORS.background, 0.6) },
});
