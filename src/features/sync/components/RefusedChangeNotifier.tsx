import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

import { useRefusedChangeCount } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangesSheet } from './UnsyncedChangesSheet';

/** Announces each new refusal, on whichever screen is open. */
export function RefusedChangeNotifier(): ReactElement {
  const { t } = useTranslation('sync');
  const refusedCount = useRefusedChangeCount();
  const previousCountRef = useRef(refusedCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (refusedCount > previousCountRef.current) {
      showToast({
        message: t('refusedCount', { count: refusedCount }),
        tone: 'error',
        action: { label: t('view'), onPress: () => setIsSheetOpen(true) },
      });
    }
    previousCountRef.current = refusedCount;
  }, [refusedCount, t]);

  return (
    <UnsyncedChangesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
  );
}
