import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

export function CreditDetailsOffer({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('splits');
  return (
    <ListRow
      icon={IdCard}
      title={t('credit.offer')}
      subtitle={t('credit.offerDetail')}
      onPress={onPress}
    />
  );
}
