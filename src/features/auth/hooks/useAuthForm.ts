import { useMutation } from '@tanstack/react-query';
import { useFormik, type FormikProps } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDependencies } from '@/lib/dependencies';
import { validateForm } from '@/lib/forms';

import {
  createAccount,
  sendPasswordReset,
  signInWithPassword,
} from '../services/authentication';
import { getAuthErrorMessage } from '../services/authErrors';
import {
  createAccountSchema,
  normalizeEmail,
  resetPasswordSchema,
  signInSchema,
  type Credentials,
} from '../services/credentials';

const ACTION_BY_MODE = {
  signIn: { schema: signInSchema, submit: signInWithPassword },
  createAccount: { schema: createAccountSchema, submit: createAccount },
  resetPassword: { schema: resetPasswordSchema, submit: sendPasswordReset },
};

type AuthMode = keyof typeof ACTION_BY_MODE;

export interface AuthForm {
  mode: AuthMode;
  /** Keeps the typed values and clears the errors. */
  changeMode: (mode: AuthMode) => void;
  formik: FormikProps<Credentials>;
  isPending: boolean;
  errorMessage: string | null;
  /** The address that a reset link was just requested for. */
  resetEmail: string | null;
}

export function useAuthForm(): AuthForm {
  const { t } = useTranslation('auth');
  const dependencies = useDependencies();
  const [mode, setMode] = useState<AuthMode>('signIn');
  const { schema, submit } = ACTION_BY_MODE[mode];
  const request = useMutation({
    mutationFn: (credentials: Credentials) => submit(dependencies, credentials),
  });
  const formik = useFormik<Credentials>({
    initialValues: { email: '', password: '' },
    validate: (values) =>
      validateForm(schema, values, {
        email: t('errors.invalidEmail'),
        ...(mode === 'signIn' && { password: t('errors.missingPassword') }),
      }),
    onSubmit: (credentials, { setSubmitting }) => {
      Keyboard.dismiss();
      request.mutate(credentials, { onSettled: () => setSubmitting(false) });
    },
  });

  function changeMode(nextMode: AuthMode): void {
    request.reset();
    formik.resetForm({ values: formik.values });
    setMode(nextMode);
  }

  return {
    mode,
    changeMode,
    formik,
    isPending: request.isPending,
    errorMessage: request.error && getAuthErrorMessage(request.error),
    resetEmail:
      mode === 'resetPassword' && request.isSuccess
        ? normalizeEmail(request.variables.email)
        : null,
  };
}
