import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

import { Text } from './Text';

const DIAMETERS = { xs: 22, sm: 26, md: 32, lg: 40, xl: 52, xxl: 88 } as const;
const MIN_FONT_SIZE = 9;

export type AvatarSize = keyof typeof DIAMETERS;

interface AvatarProps {
  initials: string;
  color: string;
  size?: AvatarSize;
  /** The accessible name. Omit it where the name is written beside the avatar. */
  label?: string;
}

export function Avatar({
  initials,
  color,
  size = 'md',
  label,
}: AvatarProps): ReactElement {
  const diameter = DIAMETERS[size];
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(diameter * 0.37));
  return (
    <View
      role="img"
      accessible={label !== undefined}
      aria-label={label}
      aria-hidden={label === undefined}
      style={[
        styles.avatar,
        { width: diameter, height: diameter, backgroundColor: color },
      ]}
    >
      <Text
        tone="inverse"
        weight="bold"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
      >
        {initials}
      </Text>
    </View>
  );
}

interface AvatarStackProps {
  writers: readonly {
    id: string;
    displayName: string;
    initials: string;
    color: string;
  }[];
  size?: AvatarSize;
  /** The most circles to draw, including the one that counts the remainder. */
  maxCount?: number;
  /** The colour behind the stack, which separates overlapping circles. */
  ringColor?: string;
}

export function AvatarStack({
  writers,
  size = 'sm',
  maxCount = 3,
  ringColor = COLORS.background,
}: AvatarStackProps): ReactElement {
  const visibleWriters =
    writers.length > maxCount ? writers.slice(0, maxCount - 1) : writers;
  const hiddenCount = writers.length - visibleWriters.length;
  const ringStyle = [styles.ring, { backgroundColor: ringColor }];
  return (
    <View
      role="img"
      accessible
      aria-label={writers.map(({ displayName }) => displayName).join(', ')}
      aria-hidden={writers.length === 0}
      style={styles.stack}
    >
      {visibleWriters.map(({ id, initials, color }) => (
        <View key={id} style={ringStyle}>
          <Avatar initials={initials} color={color} size={size} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <Avatar initials={`+${hiddenCount}`} color={COLORS.textSecondary} size={size} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  stack: { flexDirection: 'row', paddingLeft: 3 },
  ring: { marginLeft: -3, padding: 1.5, borderRadius: RADII.full },
});
