import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { TextField } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import type { AuthForm } from '../hooks/useAuthForm';
import { MIN_PASSWORD_LENGTH } from '../services/credentials';

export function CredentialFields({
  form: { mode, formik },
}: {
  form: AuthForm;
}): ReactElement {
  const { t } = useTranslation('auth');
  const passwordRef = useRef<TextInput>(null);
  const errors = formik.submitCount > 0 ? formik.errors : {};
  const hasPasswordField = mode !== 'resetPassword';
  const isNewPassword = mode === 'createAccount';

  return (
    <View style={styles.fields}>
      <TextField
        label={t('email')}
        isLabelHidden
        value={formik.values.email}
        error={errors.email}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={hasPasswordField ? 'next' : 'send'}
        submitBehavior="submit"
        onChangeText={formik.handleChange('email')}
        onSubmitEditing={() =>
          hasPasswordField ? passwordRef.current?.focus() : formik.handleSubmit()
        }
      />
      {hasPasswordField && (
        <TextField
          ref={passwordRef}
          label={t('password')}
          isLabelHidden
          isPassword
          value={formik.values.password}
          error={errors.password}
          hint={
            isNewPassword
              ? t('createAccount.passwordHint', { limit: MIN_PASSWORD_LENGTH })
              : undefined
          }
          autoComplete={isNewPassword ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onChangeText={formik.handleChange('password')}
          onSubmitEditing={() => formik.handleSubmit()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
});
