import { GENRES, SKILLS, type Project } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { xor } from 'es-toolkit';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  EmptyState,
  ListSkeleton,
  LoadableView,
  SearchField,
  Text,
} from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { getLoadedData } from '@/lib/queries';
import { useIsOnline } from '@/lib/session';

import { useProfileSearch, type SearchResults } from '../hooks/useProfileSearch';
import { labelGenres, labelSkills } from '../services/profileLabels';
import type { ProfileTag, SearchFilter } from '../services/profileSearch';
import { SearchResultRow } from './SearchResultRow';
import { TagFilterRow } from './TagFilterRow';

const EMPTY_FILTER: SearchFilter = { text: '', tags: [] };

interface ProfileSearchProps {
  /** When set, each result invites straight into this project. */
  project?: Project;
  paddingBottom: number;
}

function ResultsFooter({ results }: { results: SearchResults }): ReactElement | null {
  const { t } = useTranslation('search');
  switch (results.continuation) {
    case 'none':
      return null;
    case 'available':
      return <ListSkeleton rowCount={1} leading="avatar" />;
    case 'failed':
      return (
        <Button
          label={t('loadMore')}
          variant="secondary"
          style={styles.footer}
          onPress={results.fetchNextPage}
        />
      );
    case 'truncated':
      return (
        <Text variant="small" tone="secondary" align="center" style={styles.footer}>
          {t('narrowSearch')}
        </Text>
      );
  }
}

export function ProfileSearch({
  project,
  paddingBottom,
}: ProfileSearchProps): ReactElement {
  const { t } = useTranslation('search');
  const isOnline = useIsOnline();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const search = useProfileSearch(filter);
  const results = getLoadedData(search);
  const refresh = useMutation({ mutationFn: async () => results?.refresh() });
  const isFiltered = filter.text.trim() !== '' || filter.tags.length > 0;

  const tagRowProps = {
    selectedTags: filter.tags,
    onToggle: (tag: ProfileTag) =>
      setFilter({ ...filter, tags: xor(filter.tags, [tag]) }),
  };

  function renderNoResults(): ReactElement {
    return (
      <EmptyState
        icon={UserRoundSearch}
        title={isFiltered ? t('noMatchTitle') : t('emptyTitle')}
        message={isFiltered ? t('noMatchMessage') : t('emptyMessage')}
      >
        {isFiltered && (
          <Button
            label={t('clearFilters')}
            variant="secondary"
            onPress={() => setFilter(EMPTY_FILTER)}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <SearchField
        label={t('searchByName')}
        value={filter.text}
        containerStyle={styles.searchField}
        onChangeText={(text) => setFilter({ ...filter, text })}
      />
      <FlashList
        data={results?.profiles ?? []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SearchResultRow profile={item} selectedTags={filter.tags} project={project} />
        )}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        refreshControl={
          <RefreshControl
            refreshing={refresh.isPending}
            tintColor={COLORS.textSecondary}
            onRefresh={() => refresh.mutate()}
          />
        }
        onEndReached={
          results?.continuation === 'available' ? results.fetchNextPage : null
        }
        ListHeaderComponent={
          <View>
            <TagFilterRow
              title={t('genre')}
              options={labelGenres(GENRES)}
              {...tagRowProps}
            />
            <TagFilterRow
              title={t('skill')}
              options={labelSkills(SKILLS)}
              {...tagRowProps}
            />
            {!isOnline && results && (
              <Banner icon={CloudOff} message={t('offline')} style={styles.banner} />
            )}
          </View>
        }
        ListEmptyComponent={
          <LoadableView loadable={search} skeleton={<ListSkeleton leading="avatar" />}>
            {({ continuation }) => continuation === 'none' && renderNoResults()}
          </LoadableView>
        }
        ListFooterComponent={results ? <ResultsFooter results={results} /> : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { marginHorizontal: SPACING.gutter, marginBottom: SPACING.sm },
  banner: { marginHorizontal: SPACING.gutter, marginTop: SPACING.sm },
  footer: { margin: SPACING.gutter },
});
