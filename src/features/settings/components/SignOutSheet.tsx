import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ui';
import { signOutAccount } from '@/features/auth';
import { countChanges } from '@/features/sync';
import { useSession } from '@/lib/session';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('settings');
  const session = useSession();
  const changeCount = useStore(session.mutationQueue.store, ({ pendingMutations }) =>
    isOpen ? countChanges(session, pendingMutations) : 0
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('signOut.title')}
      message={
        changeCount > 0
          ? t('signOut.unsynced', { count: changeCount })
          : t('signOut.synced')
      }
      confirmLabel={t('signOut.action')}
      onClose={onClose}
      // Signing out unmounts this sheet, so it waits for the dismissal.
      onConfirm={noop}
      onCompleted={() => signOutAccount(session.dependencies)}
    />
  );
}
