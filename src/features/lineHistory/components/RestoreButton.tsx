import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

interface RestoreButtonProps {
  text: string;
  onPress: () => void;
}

export function RestoreButton({ text, onPress }: RestoreButtonProps): ReactElement {
  const { t } = useTranslation('lineHistory');
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('restore')}
      aria-label={t('restoreLabel', { text })}
      onPress={onPress}
    />
  );
}
