import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, LogoMark } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

/** Replaces the root layout after a render error, so it relies on none of its providers. */
export function ErrorBoundaryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const t = i18n.getFixedT(null, 'navigation');
  return (
    <EmptyState
      illustration={<LogoMark width={64} />}
      title={t('errorBoundary.title')}
      message={t('errorBoundary.message')}
      style={styles.screen}
    >
      <Button label={t('errorBoundary.retry')} onPress={() => void retry()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: COLORS.background },
});
