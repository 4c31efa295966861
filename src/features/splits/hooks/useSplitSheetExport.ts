import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/ui';
import { useSession } from '@/lib/session';

import { exportSplitSheet } from '../services/splitExports';

export function useSplitSheetExport(projectId: string): {
  startExport: () => void;
  isExporting: boolean;
} {
  const { t } = useTranslation('splits');
  const session = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => exportSplitSheet(session, projectId),
    onSuccess: (status) => {
      if (status !== 'agreed') {
        showToast({ message: t(`export.unavailable.${status}`), tone: 'error' });
      }
    },
    onError: showErrorToast,
  });
  return { startExport: () => mutate(), isExporting: isPending };
}
