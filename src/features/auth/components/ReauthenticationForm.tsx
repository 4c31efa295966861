import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, Skeleton, Text, TextField } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { useSession } from '@/lib/session';

import { useSignedInUser } from '../hooks/useSignedInUser';
import { getReauthenticationErrorMessage } from '../services/authErrors';
import { reauthenticate } from '../services/reauthenticate';

interface ReauthenticationFormProps {
  /** Names the destructive action that follows the sign-in. */
  submitLabel: string;
  isDisabled?: boolean;
  onReauthenticated: () => void;
}

export function ReauthenticationForm({
  submitLabel,
  isDisabled = false,
  onReauthenticated,
}: ReauthenticationFormProps): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSession();
  const user = useSignedInUser();
  const [password, setPassword] = useState('');
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => reauthenticate(session, password),
    onSuccess: (isReauthenticated) => isReauthenticated && onReauthenticated(),
  });

  if (!user) {
    return <Skeleton height={SIZES.control} />;
  }
  const needsPassword = user.provider === 'password';
  const errorMessage = error ? getReauthenticationErrorMessage(error) : undefined;
  return (
    <View style={styles.form}>
      <Text tone="secondary">
        {t(`reauthenticate.${user.provider}Prompt`, { email: user.email })}
      </Text>
      {needsPassword ? (
        <TextField
          label={t('password')}
          isLabelHidden
          isPassword
          value={password}
          error={errorMessage}
          autoComplete="current-password"
          returnKeyType="done"
          onChangeText={setPassword}
        />
      ) : (
        <ErrorText message={errorMessage} />
      )}
      <Button
        label={submitLabel}
        variant="destructive"
        isLoading={isPending}
        isDisabled={isDisabled || (needsPassword && password === '')}
        onPress={() => mutate()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
});
