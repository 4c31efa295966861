import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { Text } from './Text';

export function LogoMark({ width = 36 }: { width?: number }): ReactElement {
  return (
    <Svg width={width} height={(width * 20) / 36} viewBox="0 0 36 20">
      <Rect width={28} height={8} rx={4} fill={COLORS.text} />
      <Rect x={8} y={12} width={28} height={8} rx={4} fill={COLORS.accent} />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <LogoMark />
      <Text variant="heading">{t('appName')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
