import {
  formatShare,
  sumShares,
  TOTAL_BASIS_POINTS,
  type SharesByMemberId,
} from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';

import { formatPercentage } from '../services/splitLabels';

export function ShareTotal({
  shares,
  isValid,
}: {
  shares: SharesByMemberId;
  isValid: boolean;
}): ReactElement {
  const { t } = useTranslation('splits');
  const total = sumShares(shares);
  const remainder = TOTAL_BASIS_POINTS - total;
  const tone = isValid ? 'primary' : 'error';

  function getExplanation(): string {
    if (remainder === 0) {
      return t(isValid ? 'editor.complete' : 'editor.incomplete');
    }
    return t(remainder > 0 ? 'editor.remaining' : 'editor.excess', {
      share: formatShare(Math.abs(remainder)),
    });
  }

  return (
    <View accessible role="status" aria-live="polite" style={styles.row}>
      <View style={styles.labels}>
        <Text variant="label" tone={tone}>
          {t('editor.total')}
        </Text>
        <Text variant="small" tone={isValid ? 'success' : 'error'} isTabular>
          {getExplanation()}
        </Text>
      </View>
      <Text variant="heading" tone={tone} isTabular>
        {formatPercentage(total)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: COLORS.borderStrong,
  },
  labels: { flex: 1 },
});
