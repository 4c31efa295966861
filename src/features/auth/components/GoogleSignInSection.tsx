import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, SpinnerOverlay, Text } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';

import {
  requestGoogleCredential,
  signInWithGoogleCredential,
} from '../services/authentication';
import { getAuthErrorMessage } from '../services/authErrors';

export function GoogleSignInSection(): ReactElement {
  const { t } = useTranslation('auth');
  const dependencies = useDependencies();
  // The overlay is a modal, so it waits until Google's own page has closed.
  const [hasCredential, setHasCredential] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: async () => {
      const credential = await requestGoogleCredential(dependencies);
      if (credential) {
        setHasCredential(true);
        await signInWithGoogleCredential(dependencies, credential);
      }
    },
    onSettled: () => setHasCredential(false),
  });

  return (
    <>
      <View style={styles.separator}>
        <View style={styles.rule} />
        <Text variant="small" tone="tertiary">
          {t('or')}
        </Text>
        <View style={styles.rule} />
      </View>
      <Button
        label={t('continueWithGoogle')}
        variant="outline"
        isLoading={isPending}
        onPress={() => mutate()}
      />
      <ErrorText message={error && getAuthErrorMessage(error)} />
      <SpinnerOverlay isVisible={hasCredential} message={t('signIn.submitting')} />
    </>
  );
}

const styles = StyleSheet.create({
  separator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, height: 1, backgroundColor: COLORS.control },
});
