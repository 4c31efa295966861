import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { getLoadedData } from '@/lib/queries';

import { useVersions } from '../hooks/useVersions';

/** The row in Details that opens the history. */
export function VersionsRow({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation('versions');
  const versionCount = getLoadedData(useVersions(projectId))?.length;
  return (
    <ListRow
      icon={History}
      title={t('title')}
      value={versionCount ? String(versionCount) : undefined}
      hasChevron
      onPress={() => router.push(`/project/${projectId}/versions`)}
    />
  );
}
