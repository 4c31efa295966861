import { router } from 'expo-router';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

export function ExportTranslationRow({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation('translation');
  return (
    <ListRow
      icon={Languages}
      title={t('exportRow')}
      onPress={() => router.push(`/project/${projectId}/translation`)}
    />
  );
}
