import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text } from '@/components/ui';
import { ReauthenticationForm } from '@/features/auth';
import { useSession } from '@/lib/session';

import { setIsDeletionRequested } from '../services/accountDeletion';

/** For an account without a profile, which cannot reach the Profile tab. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const session = useSession();
  const [status, setStatus] = useState<'closed' | 'open' | 'confirmed'>('closed');

  return (
    <View>
      <Button
        label={t('title')}
        variant="ghost"
        size="small"
        onPress={() => setStatus('open')}
      />
      <Sheet
        isOpen={status === 'open'}
        title={t('title')}
        subtitle={t('warning')}
        onClose={() => setStatus('closed')}
        // The request unmounts this sheet, so it waits for the dismissal.
        onDismissed={() => setIsDeletionRequested(session, status === 'confirmed')}
      >
        <Text>{t('withoutProfile')}</Text>
        <ReauthenticationForm
          submitLabel={t('submit')}
          onReauthenticated={() => setStatus('confirmed')}
        />
      </Sheet>
    </View>
  );
}
