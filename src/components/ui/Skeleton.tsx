import { range } from 'es-toolkit';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { COLORS, RADII, SPACING } from '@/constants/theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = RADII.sm,
  style,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[styles.block, { width, height, borderRadius: radius }, pulseStyle, style]}
    />
  );
}

/** Announces its skeletons to screen readers as one loading indicator. */
export function SkeletonGroup(viewProps: ViewProps): ReactElement {
  const { t } = useTranslation('ui');
  return <View accessible role="progressbar" aria-label={t('loading')} {...viewProps} />;
}

interface ListSkeletonProps {
  rowCount?: number;
  leading?: 'cover' | 'avatar' | 'none';
  style?: StyleProp<ViewStyle>;
}

export function ListSkeleton({
  rowCount = 5,
  leading = 'cover',
  style,
}: ListSkeletonProps): ReactElement {
  return (
    <SkeletonGroup style={[styles.list, style]}>
      {range(rowCount).map((index) => (
        <View key={index} style={styles.row}>
          {leading !== 'none' && (
            <Skeleton
              width={56}
              height={56}
              radius={leading === 'cover' ? RADII.cover : RADII.full}
            />
          )}
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '60%' : '45%'} />
            <Skeleton width={index % 2 === 0 ? '40%' : '70%'} height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

/** For a list of cards or of form fields. */
export function CardListSkeleton({
  cardCount,
  cardHeight,
}: {
  cardCount: number;
  cardHeight: number;
}): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {range(cardCount).map((index) => (
        <Skeleton key={index} height={cardHeight} radius={RADII.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: COLORS.fill },
  list: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  lines: { flex: 1, gap: 10 },
});
