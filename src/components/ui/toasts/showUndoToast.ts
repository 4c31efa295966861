import { i18n } from '@/lib/i18n';

import { showToast } from './toastStore';

export function showUndoToast(message: string, undo: () => void): void {
  showToast({ message, action: { label: i18n.t('actions.undo'), onPress: undo } });
}
