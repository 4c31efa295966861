import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/ui';
import { RADII, SIZES, SPACING } from '@/constants/theme';

const LINE_WIDTHS = ['24%', '82%', '66%', '74%', '58%'] as const;

export function WorkspaceSkeleton(): ReactElement {
  const { t } = useTranslation('project');
  return (
    <View role="progressbar" accessible aria-label={t('loading')} style={styles.skeleton}>
      <Skeleton height={SIZES.touchTarget} radius={RADII.full} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl, paddingHorizontal: SPACING.gutter },
});
