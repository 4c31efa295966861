import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import { CREDIT_WIDTH } from './rowMetrics';

const LINE_WIDTHS_BY_SECTION = [
  ['85%', '62%', '90%', '74%'],
  ['70%', '80%', '55%'],
] as const;

export function LyricsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.list}>
      {LINE_WIDTHS_BY_SECTION.map((widths, index) => (
        <View key={index} style={styles.section}>
          <Skeleton width={56} height={10} />
          {widths.map((width) => (
            <Skeleton key={width} width={width} height={16} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { paddingLeft: CREDIT_WIDTH, paddingRight: SPACING.gutter },
  section: { gap: 20, paddingTop: SPACING.xxl },
});
