import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Spinner from 'react-native-loading-spinner-overlay';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import { Text } from './Text';

interface SpinnerOverlayProps {
  isVisible: boolean;
  message?: string;
}

/** Blocks the whole screen. It is a modal, so iOS cannot show it while a sheet is open. */
export function SpinnerOverlay({
  isVisible,
  message,
}: SpinnerOverlayProps): ReactElement {
  const { t } = useTranslation('ui');
  const label = message ?? t('loading');
  return (
    <Spinner visible={isVisible} overlayColor={COLORS.scrim}>
      <View style={styles.container}>
        <View accessible role="progressbar" aria-label={label} style={styles.card}>
          <ActivityIndicator aria-hidden size="large" color={COLORS.text} />
          <Text variant="control" align="center">
            {label}
          </Text>
        </View>
      </View>
    </Spinner>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  card: {
    minWidth: 140,
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: COLORS.sheet,
  },
});
