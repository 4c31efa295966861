import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet, Text } from '@/components/ui';

import { usePendingChangeCount, useRejectedChanges } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangeList } from './UnsyncedChangeList';

function SheetContent(): ReactElement {
  const { t } = useTranslation('sync');
  const pendingCount = usePendingChangeCount();
  const rejectedCount = useRejectedChanges().length;

  if (pendingCount + rejectedCount === 0) {
    return (
      <EmptyState
        icon={CloudCheck}
        title={t('sheet.allSaved')}
        message={t('sheet.nothingWaiting')}
      />
    );
  }
  return (
    <>
      {pendingCount > 0 && (
        <Text tone="secondary">{t('sheet.waiting', { count: pendingCount })}</Text>
      )}
      <UnsyncedChangeList />
    </>
  );
}

interface UnsyncedChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function UnsyncedChangesSheet(props: UnsyncedChangesSheetProps): ReactElement {
  const { t } = useTranslation('sync');
  return (
    <Sheet title={t('sheet.title')} {...props}>
      <SheetContent />
    </Sheet>
  );
}
