import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';

const ROW_COUNT = 5;

export function TranslationSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width="60%" height={36} radius={RADII.full} />
      {range(ROW_COUNT).map((index) => (
        <View key={index} style={styles.row}>
          <Skeleton width="38%" />
          <Skeleton width="54%" height={60} radius={RADII.cover} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
