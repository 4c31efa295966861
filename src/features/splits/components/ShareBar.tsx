import { TOTAL_BASIS_POINTS } from '@couplet/domain';
import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, RADII } from '@/constants/theme';

import type { WriterShare } from '../services/splitLabels';

interface ShareBarProps {
  shares: WriterShare[];
  /** For shares that no longer stand. */
  isDimmed?: boolean;
}

/** Decorative: the figures are always written beside it. */
export function ShareBar({ shares, isDimmed = false }: ShareBarProps): ReactElement {
  const remainder = TOTAL_BASIS_POINTS - sumBy(shares, ({ basisPoints }) => basisPoints);
  return (
    <View aria-hidden style={[styles.bar, isDimmed && styles.dimmed]}>
      {shares
        .filter(({ basisPoints }) => basisPoints > 0)
        .map(({ writer, basisPoints }) => (
          <View
            key={writer.id}
            style={[styles.segment, { flex: basisPoints, backgroundColor: writer.color }]}
          />
        ))}
      {remainder > 0 && <View style={[styles.segment, { flex: remainder }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, height: 10 },
  dimmed: { opacity: 0.35 },
  segment: {
    minWidth: 3,
    borderRadius: RADII.full,
    backgroundColor: COLORS.borderStrong,
  },
});
