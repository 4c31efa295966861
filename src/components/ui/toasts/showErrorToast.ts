import { getErrorMessage } from '@/lib/i18n';

import { showToast } from './toastStore';

/** Reports a failed request in the user's words. */
export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), tone: 'error' });
}
