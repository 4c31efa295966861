import { setStringAsync } from 'expo-clipboard';

import { i18n } from '@/lib/i18n';

import { showToast } from './toasts/toastStore';

/** Copies `text` to the clipboard and reports the outcome in a toast. Never rejects. */
export async function copyText(
  text: string,
  successMessage: string = i18n.t('copied')
): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(
    isCopied
      ? { message: successMessage, tone: 'success' }
      : { message: i18n.t('copyFailed', { ns: 'ui' }), tone: 'error' }
  );
}
