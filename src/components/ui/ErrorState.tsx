import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <EmptyState icon={CircleAlert} title={title ?? t('errorTitle')} message={message}>
      <Button
        label={t('common:actions.retry')}
        variant="secondary"
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
