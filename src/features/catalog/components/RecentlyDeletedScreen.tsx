import { LIMITS } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState, LoadableView, Screen, ScreenHeader } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { SyncBanner } from '@/features/sync';
import { useCurrentTime } from '@/lib/time';

import { useCatalog } from '../hooks/useCatalog';
import { DeletedProjectRow } from './DeletedProjectRow';

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const catalog = useCatalog();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();

  return (
    <Screen>
      <ScreenHeader
        title={t('deleted.title')}
        subtitle={t('deleted.retention', { count: LIMITS.deletedProjectRetentionDays })}
      />
      <SyncBanner />
      <LoadableView loadable={catalog}>
        {({ deletedProjects }) =>
          deletedProjects.length === 0 ? (
            <EmptyState
              icon={Trash}
              title={t('deleted.emptyTitle')}
              message={t('deleted.emptyMessage')}
            />
          ) : (
            <FlashList
              data={deletedProjects}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => <DeletedProjectRow project={item} now={now} />}
              contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
            />
          )
        }
      </LoadableView>
    </Screen>
  );
}
