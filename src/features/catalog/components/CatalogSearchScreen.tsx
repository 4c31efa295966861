import { parseSearchTerms, type Catalog, type CatalogItem } from '@couplet/domain';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useDeferredValue,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  EmptyState,
  LoadableView,
  Screen,
  ScreenHeader,
  SearchField,
  SearchMatchText,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { IdeaSearchResults, useIdeaSearch } from '@/features/ideas';

import { useCatalog } from '../hooks/useCatalog';
import { useCatalogSearch } from '../hooks/useCatalogSearch';
import { CatalogList } from './CatalogList';

interface SearchResultsProps {
  catalog: Catalog;
  terms: readonly string[];
}

function SearchResults({ catalog, terms }: SearchResultsProps): ReactElement {
  const { t } = useTranslation('catalog');
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const results = useCatalogSearch(catalog, terms);
  const ideas = useIdeaSearch(terms);

  function renderMatch(_item: CatalogItem, index: number): ReactNode {
    const match = results[index]?.match;
    if (!match || match.field === 'title') {
      return undefined;
    }
    const text =
      match.field === 'writer'
        ? t('search.withWriter', { name: match.text })
        : match.text;
    return <SearchMatchText text={text} terms={terms} />;
  }

  const emptyState =
    terms.length === 0 ? (
      <EmptyState
        icon={Search}
        title={t('search.promptTitle')}
        message={t('search.promptMessage')}
      />
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage')}
      />
    );

  return (
    <CatalogList
      items={results.map(({ item }) => item)}
      tree={catalog.tree}
      renderSubtitle={renderMatch}
      paddingBottom={Math.max(insets.bottom, keyboardHeight) + SPACING.lg}
      footer={
        ideas.length > 0 ? <IdeaSearchResults entries={ideas} terms={terms} /> : undefined
      }
      emptyState={ideas.length > 0 ? undefined : emptyState}
    />
  );
}

export function CatalogSearchScreen(): ReactElement {
  const { t } = useTranslation('catalog');
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const terms = useMemo(() => parseSearchTerms(deferredQuery), [deferredQuery]);

  return (
    <Screen>
      <ScreenHeader>
        <SearchField
          autoFocus
          label={t('search.label')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      <LoadableView loadable={catalog}>
        {(data) => <SearchResults catalog={data} terms={terms} />}
      </LoadableView>
    </Screen>
  );
}
