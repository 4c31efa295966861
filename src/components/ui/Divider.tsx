import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, withOpacity } from '@/constants/theme';

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: withOpacity(COLORS.text, 0.08) },
});
