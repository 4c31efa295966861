import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useSession } from '@/lib/session';

import { hasFocusedRefusalView } from '../hooks/useRefusalVisibility';
import { useRefusedChangeCount } from '../hooks/useUnsyncedChanges';
import { UnsyncedChangesSheet } from './UnsyncedChangesSheet';

/** Announces each new refusal, unless the open screen already shows refusals. */
export function RefusedChangeNotifier(): ReactElement {
  const { t } = useTranslation('sync');
  const session = useSession();
  const refusedCount = useRefusedChangeCount();
  const previousCountRef = useRef(refusedCount);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (refusedCount > previousCountRef.current && !hasFocusedRefusalView(session)) {
      showToast({
        message: t('refusedCount', { count: refusedCount }),
        tone: 'error',
        action: { label: t('view'), onPress: () => setIsSheetOpen(true) },
      });
    }
    previousCountRef.current = refusedCount;
  }, [refusedCount, session, t]);

  return (
    <UnsyncedChangesSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
  );
}
