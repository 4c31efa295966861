import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, showErrorToast } from '@/components/ui';

import { useEditorContext } from '../hooks/EditorContext';
import { pasteFromClipboard } from '../services/editorCommands';

export function EmptySongHint(): ReactElement {
  const { t } = useTranslation('composition');
  const { editor } = useEditorContext();

  function handlePaste(): void {
    pasteFromClipboard(editor).catch(showErrorToast);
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
