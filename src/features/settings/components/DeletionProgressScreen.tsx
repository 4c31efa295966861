import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, EmptyState, FormScrollView, Screen, showToast } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { ReauthenticationForm } from '@/features/auth';
import { getRefusalReason } from '@/lib/firebase';
import { getErrorMessage } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import {
  clearAccountDataOnSignOut,
  deleteAccount,
  setIsDeletionRequested,
} from '../services/accountDeletion';

interface DeletionProgressScreenProps {
  /** The server deletes the profile first, so while that exists nothing is lost yet. */
  canCancel: boolean;
}

/** Replaces every other screen from the confirmation until the account is gone. */
export function DeletionProgressScreen({
  canCancel,
}: DeletionProgressScreenProps): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const session = useSession();
  const { mutate, error } = useMutation({
    mutationFn: () => deleteAccount(session),
    onSuccess: () => showToast({ message: t('done') }),
  });

  useEffect(() => {
    mutate();
    return clearAccountDataOnSignOut(session);
  }, [mutate, session]);

  if (!error) {
    return (
      <Screen hasBottomInset>
        <EmptyState
          illustration={
            <ActivityIndicator aria-hidden size="large" color={COLORS.text} />
          }
          title={t('pendingTitle')}
          message={t('pendingMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <FormScrollView>
        <EmptyState
          icon={TriangleAlert}
          title={t('failedTitle')}
          message={getErrorMessage(error)}
        />
        {getRefusalReason(error) === 'recentSignInRequired' ? (
          <ReauthenticationForm
            submitLabel={t('retry')}
            onReauthenticated={() => mutate()}
          />
        ) : (
          <Button label={t('retry')} variant="destructive" onPress={() => mutate()} />
        )}
        {canCancel && (
          <Button
            label={t('cancel')}
            variant="outline"
            onPress={() => setIsDeletionRequested(session, false)}
          />
        )}
      </FormScrollView>
    </Screen>
  );
}
