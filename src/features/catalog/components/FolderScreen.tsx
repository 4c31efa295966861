import {
  canCreateFolderIn,
  getFolderPath,
  type Catalog,
  type Folder,
} from '@couplet/domain';
import { router, useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import FolderX from 'lucide-react-native/icons/folder-x';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  Button,
  EmptyState,
  IconButton,
  LoadableView,
  Screen,
  ScreenHeader,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { SyncBanner } from '@/features/sync';
import { getLoadedData } from '@/lib/queries';

import { useCatalog } from '../hooks/useCatalog';
import { CatalogList } from './CatalogList';
import { CreationSheets, type CreationSheetName } from './CreationSheets';

function FolderContent({
  catalog,
  folder,
}: {
  catalog: Catalog;
  folder: Folder;
}): ReactElement {
  const { t } = useTranslation('catalog');
  const insets = useSafeAreaInsets();
  const [sheetName, setSheetName] = useState<CreationSheetName | null>(null);
  const ancestorNames = getFolderPath(catalog.tree, folder.parentId).map(
    ({ name }) => name
  );

  return (
    <Screen>
      <ScreenHeader
        title={folder.name}
        subtitle={[t('title'), ...ancestorNames].join(' › ')}
        actions={
          <IconButton
            icon={Plus}
            label={t('create.menu')}
            onPress={() => setSheetName('menu')}
          />
        }
      />
      <SyncBanner />
      <CatalogList
        items={catalog.itemsByFolderId.get(folder.id) ?? []}
        tree={catalog.tree}
        paddingBottom={insets.bottom + SPACING.lg}
        emptyState={
          <EmptyState
            icon={FolderOpen}
            title={t('folder.emptyTitle')}
            message={t('folder.emptyMessage')}
            style={styles.emptyState}
          >
            <Button
              label={t('create.project')}
              icon={Plus}
              onPress={() => setSheetName('project')}
            />
          </EmptyState>
        }
      />
      <CreationSheets
        sheetName={sheetName}
        parentId={folder.id}
        canCreateFolder={canCreateFolderIn(catalog.tree, folder.id)}
        onChangeSheet={setSheetName}
      />
    </Screen>
  );
}

export function FolderScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const { folderId } = useLocalSearchParams<{ folderId: string }>();
  const loadable = useCatalog();
  const catalog = getLoadedData(loadable);
  const folder = catalog?.tree.folderById.get(folderId);

  if (catalog && folder) {
    return <FolderContent catalog={catalog} folder={folder} />;
  }
  return (
    <Screen hasBottomInset>
      <ScreenHeader />
      <LoadableView loadable={loadable}>
        {() => (
          <EmptyState
            icon={FolderX}
            title={t('folder.missingTitle')}
            message={t('folder.missingMessage')}
          >
            <Button
              label={t('folder.missingAction')}
              onPress={() => router.dismissTo('/')}
            />
          </EmptyState>
        )}
      </LoadableView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: 2 * SPACING.xxxl },
});
