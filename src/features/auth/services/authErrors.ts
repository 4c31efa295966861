import { FirebaseError } from 'firebase/app';

import { getErrorMessage, i18n } from '@/lib/i18n';
import type { ENGLISH_RESOURCES } from '@/locales/en';

type MessageKey = keyof typeof ENGLISH_RESOURCES.auth.errors;

const MESSAGE_KEY_BY_CODE: Record<string, MessageKey> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/missing-password': 'missingPassword',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'usePassword',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-mismatch': 'otherAccount',
  'auth/network-request-failed': 'offline',
};

function getMessageKey(error: unknown): MessageKey | undefined {
  return error instanceof FirebaseError ? MESSAGE_KEY_BY_CODE[error.code] : undefined;
}

/** Like `getErrorMessage`, and also words the errors of Firebase Authentication. */
export function getAuthErrorMessage(error: unknown): string {
  const key = getMessageKey(error);
  return key ? i18n.t(`errors.${key}`, { ns: 'auth' }) : getErrorMessage(error);
}

/** The email is known here, so wrong credentials can only mean the password. */
export function getReauthenticationErrorMessage(error: unknown): string {
  return getMessageKey(error) === 'wrongCredentials'
    ? i18n.t('errors.wrongPassword', { ns: 'auth' })
    : getAuthErrorMessage(error);
}
