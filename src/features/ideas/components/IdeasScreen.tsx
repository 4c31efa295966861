import { parseSearchTerms } from '@couplet/domain';
import { FlashList } from '@shopify/flash-list';
import { range } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ActionSheet,
  EmptyState,
  IconButton,
  LoadableView,
  Screen,
  ScreenHeader,
  SearchField,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RADII, SPACING } from '@/constants/theme';
import { SyncBanner } from '@/features/sync';
import { useCurrentTime } from '@/lib/time';

import { useIdeas, useIdeaSearch, type IdeaEntry } from '../hooks/useIdeas';
import { useNewIdeaActions } from '../hooks/useNewIdeaActions';
import { usePausePlaybackOnBlur } from '../hooks/usePausePlaybackOnBlur';
import { CaptureIdeaButton } from './CaptureIdeaButton';
import { IDEA_CARD_MIN_HEIGHT, IdeaCard } from './IdeaCard';

const SKELETON_CARD_COUNT = 6;

function GridSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={[styles.grid, styles.skeleton]}>
      {range(SKELETON_CARD_COUNT).map((index) => (
        <View key={index} style={styles.skeletonCell}>
          <Skeleton height={IDEA_CARD_MIN_HEIGHT} radius={RADII.card} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function IdeaGrid({ entries }: { entries: IdeaEntry[] }): ReactElement {
  const { t } = useTranslation('ideas');
  const params = useLocalSearchParams<{ query?: string }>();
  const [query, setQuery] = useState(params.query ?? '');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);
  const matchingEntries = useIdeaSearch(terms);
  const now = useCurrentTime();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + SPACING.lg;

  return (
    <>
      <SearchField
        label={t('search')}
        value={query}
        containerStyle={styles.search}
        onChangeText={setQuery}
      />
      <FlashList
        data={terms.length > 0 ? matchingEntries : entries}
        numColumns={2}
        keyExtractor={({ idea }) => idea.id}
        getItemType={({ idea }) => idea.kind}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <IdeaCard entry={item} now={now} style={styles.card} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('noResults.title')}
            message={t('noResults.message')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.grid, paddingBottom }}
      />
    </>
  );
}

export function IdeasScreen(): ReactElement {
  const { t } = useTranslation('ideas');
  const ideas = useIdeas();
  const newIdeaActions = useNewIdeaActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  usePausePlaybackOnBlur();

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        actions={
          <IconButton
            icon={Plus}
            label={t('add.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      <SyncBanner />
      <LoadableView loadable={ideas} skeleton={<GridSkeleton />}>
        {(entries) =>
          entries.length > 0 ? (
            <IdeaGrid entries={entries} />
          ) : (
            <EmptyState
              icon={Lightbulb}
              title={t('empty.title')}
              message={t('empty.message')}
            >
              <CaptureIdeaButton variant="primary" />
            </EmptyState>
          )
        }
      </LoadableView>
      <ActionSheet
        title={t('add.menu')}
        actions={newIdeaActions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    marginHorizontal: SPACING.gutter,
    marginTop: SPACING.xs,
    marginBottom: SPACING.sm,
  },
  grid: { paddingHorizontal: SPACING.gutter - SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  card: { flexGrow: 1 },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%', padding: SPACING.xs },
});
