import type { Catalog } from '@couplet/domain';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTabBarInset } from '@/components/navigation';
import {
  IconButton,
  LargeTitleHeader,
  LoadableView,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { IdeasStrip, useIdeas } from '@/features/ideas';
import { SyncBanner } from '@/features/sync';
import { getLoadedData } from '@/lib/queries';

import { useCatalog } from '../hooks/useCatalog';
import { CatalogList } from './CatalogList';
import { CreationSheets, type CreationSheetName } from './CreationSheets';
import { EmptyCatalog } from './EmptyCatalog';
import { RecentlyDeletedLink } from './RecentlyDeletedLink';

interface CatalogContentProps {
  catalog: Catalog;
  onCreateProject: () => void;
}

function CatalogContent({ catalog, onCreateProject }: CatalogContentProps): ReactElement {
  const { t } = useTranslation('catalog');
  const paddingBottom = useTabBarInset();
  const items = catalog.itemsByFolderId.get(null) ?? [];
  const footer = <RecentlyDeletedLink projects={catalog.deletedProjects} />;

  if (items.length === 0) {
    return (
      <ScrollView contentContainerStyle={[styles.emptyContent, { paddingBottom }]}>
        <IdeasStrip />
        <EmptyCatalog onCreateProject={onCreateProject} />
        {footer}
      </ScrollView>
    );
  }
  return (
    <CatalogList
      items={items}
      tree={catalog.tree}
      header={
        <>
          <IdeasStrip />
          <SectionHeader title={t('songs')} style={styles.sectionHeader} />
        </>
      }
      footer={footer}
      paddingBottom={paddingBottom}
    />
  );
}

export function CatalogScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const catalog = useCatalog();
  const [sheetName, setSheetName] = useState<CreationSheetName | null>(null);
  const ideas = useIdeas();
  const isSearchable = Boolean(
    getLoadedData(catalog)?.itemsByFolderId.get(null)?.length ||
    getLoadedData(ideas)?.length
  );

  return (
    <Screen>
      <LargeTitleHeader
        title={t('title')}
        actions={
          <>
            {isSearchable && (
              <IconButton
                icon={Search}
                label={t('search.label')}
                onPress={() => router.navigate('/search')}
              />
            )}
            <IconButton
              icon={Plus}
              label={t('create.menu')}
              onPress={() => setSheetName('menu')}
            />
          </>
        }
      />
      <SyncBanner />
      <LoadableView loadable={catalog}>
        {(data) => (
          <CatalogContent
            catalog={data}
            onCreateProject={() => setSheetName('project')}
          />
        )}
      </LoadableView>
      <CreationSheets
        sheetName={sheetName}
        parentId={null}
        canCreateFolder
        onChangeSheet={setSheetName}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  sectionHeader: { paddingHorizontal: SPACING.gutter },
});
