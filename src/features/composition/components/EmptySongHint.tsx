import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, showToast } from '@/components/ui';
import { getErrorMessage } from '@/lib/i18n';

import { useEditorContext } from '../hooks/EditorContext';
import { pasteFromClipboard } from '../services/editorCommands';

export function EmptySongHint(): ReactElement {
  const { t } = useTranslation('composition');
  const { editor } = useEditorContext();

  function handlePaste(): void {
    pasteFromClipboard(editor).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error), tone: 'error' })
    );
  }

  return (
    <EmptyState title={t('empty.title')} message={t('empty.message')}>
      <Button
        variant="secondary"
        icon={ClipboardPaste}
        label={t('empty.paste')}
        onPress={handlePaste}
      />
    </EmptyState>
  );
}
