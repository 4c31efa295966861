import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/lib/i18n';
import type { Loadable } from '@/lib/queries';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { ListSkeleton } from './Skeleton';

interface LoadableViewProps<Data> {
  loadable: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

export function LoadableView<Data>({
  loadable,
  skeleton = <ListSkeleton />,
  children,
}: LoadableViewProps<Data>): ReactNode {
  const { t } = useTranslation('ui');
  switch (loadable.status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title={t('offline.title')}
          message={t('offline.message')}
        />
      );
    case 'error':
      return (
        <ErrorState message={getErrorMessage(loadable.error)} onRetry={loadable.retry} />
      );
    case 'ready':
      return children(loadable.data);
  }
}
