import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { RADII, SIZES, SPACING } from '@/constants/theme';

const LINE_WIDTHS = ['24%', '82%', '66%', '74%', '58%'] as const;

export function WorkspaceSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height={SIZES.touchTarget} radius={RADII.full} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl, paddingHorizontal: SPACING.gutter },
});
