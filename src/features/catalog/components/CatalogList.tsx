import type { CatalogItem, FolderTree } from '@couplet/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';

import { useCurrentTime } from '@/lib/time';

import { useItemDialog } from '../hooks/useItemDialog';
import { CatalogRow } from './CatalogRow';
import { ItemSheets } from './ItemSheets';

/** FlashList would otherwise hold the scroll offset and hide a row that moves to the top. */
const SCROLL_ANCHORING = { disabled: true };

interface CatalogListProps {
  items: readonly CatalogItem[];
  tree: FolderTree;
  paddingBottom: number;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  renderSubtitle?: (item: CatalogItem, index: number) => ReactNode;
}

/** Rows of folders and projects, with the sheets that their options open. */
export function CatalogList({
  items,
  tree,
  paddingBottom,
  header,
  footer,
  emptyState,
  renderSubtitle,
}: CatalogListProps): ReactElement {
  const now = useCurrentTime();
  const dialog = useItemDialog();
  const listRef = useRef<FlashListRef<CatalogItem>>(null);
  useScrollToTop(listRef);

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        getItemType={({ kind }) => kind}
        renderItem={({ item, index }) => (
          <CatalogRow
            item={item}
            now={now}
            subtitle={renderSubtitle?.(item, index)}
            onOpenOptions={dialog.openOptions}
          />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom }}
      />
      {dialog.item && (
        <ItemSheets key={dialog.item.id} item={dialog.item} tree={tree} dialog={dialog} />
      )}
    </>
  );
}
