import type { Project } from '@couplet/domain';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { useIsOnline } from '@/lib/session';

import { useSplitSheetExport } from '../hooks/useSplitSheetExport';

/** When export is off, the row says why. */
export function ExportSplitSheetRow({ project }: { project: Project }): ReactElement {
  const { t } = useTranslation(['splits', 'common']);
  const isOnline = useIsOnline();
  const { startExport, isExporting } = useSplitSheetExport(project.id);

  function getDisabledReason(): string | undefined {
    if (project.splitStatus !== 'agreed') {
      return t(`export.unavailable.${project.splitStatus}`);
    }
    return isOnline ? undefined : t('common:needsConnection');
  }

  const disabledReason = getDisabledReason();
  const isDisabled = disabledReason !== undefined || isExporting;
  return (
    <ListRow
      icon={FileText}
      title={t('export.title')}
      subtitle={disabledReason}
      value={isDisabled ? undefined : t('export.format')}
      trailing={
        isExporting && <ActivityIndicator aria-hidden color={COLORS.textSecondary} />
      }
      hasChevron={!isDisabled}
      isDisabled={isDisabled}
      aria-busy={isExporting}
      onPress={startExport}
    />
  );
}
