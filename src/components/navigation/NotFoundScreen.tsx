import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('navigation');
  return (
    <Screen hasBottomInset>
      <EmptyState
        icon={Unlink}
        title={t('notFound.title')}
        message={t('notFound.message')}
      >
        <Button label={t('notFound.action')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
