import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hideToastWithMessage, showToast } from '@/components/ui';

import { useIsRefusalViewFocused } from '../hooks/useRefusalVisibility';
import { useRefusedChangeCount } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangesSheet } from './UnsyncedChangesSheet';

/** Announces each new refusal, unless the open screen already shows refusals. */
export function RefusedChangeNotifier(): ReactElement {
  const { t } = useTranslation('sync');
  const isRefusalViewFocused = useIsRefusalViewFocused();
  const refusedCount = useRefusedChangeCount();
  const previousCountRef = useRef(refusedCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    const hasNewRefusal = refusedCount > previousCountRef.current;
    previousCountRef.current = refusedCount;
    if (!hasNewRefusal || isRefusalViewFocused) return;

    const message = t('refusedCount', { count: refusedCount });
    showToast({
      message,
      tone: 'error',
      action: { label: t('view'), onPress: () => setIsSheetOpen(true) },
    });
    return () => hideToastWithMessage(message);
  }, [isRefusalViewFocused, refusedCount, t]);

  return (
    <UnsyncedChangesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
  );
}
