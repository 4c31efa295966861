import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

import { openCapture } from '../services/ideaActions';

export function CaptureIdeaButton({
  variant,
}: {
  variant: 'primary' | 'secondary';
}): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <Button
      variant={variant}
      icon={Mic}
      label={t('add.capture')}
      onPress={() => openCapture('audio')}
    />
  );
}
