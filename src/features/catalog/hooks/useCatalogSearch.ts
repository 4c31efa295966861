import {
  buildCatalogSearchIndex,
  searchCatalog,
  type Catalog,
  type CatalogSearchIndex,
  type CatalogSearchResult,
} from '@couplet/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { readCachedLyricTexts } from '@/features/lyrics';
import { useSession } from '@/lib/session';

/** Reads only the phone's copies, so it works offline. */
export function useCatalogSearch(
  catalog: Catalog,
  terms: readonly string[]
): CatalogSearchResult[] {
  const session = useSession();
  const [index, setIndex] = useState<CatalogSearchIndex>([]);

  // Editing a song opened from the results changes the catalog, and must not rebuild the index.
  useFocusEffect(
    useCallback(() => {
      setIndex(
        buildCatalogSearchIndex(catalog, session.uid, readCachedLyricTexts(session))
      );
    }, [catalog, session])
  );

  return useMemo(() => searchCatalog(index, terms), [index, terms]);
}
