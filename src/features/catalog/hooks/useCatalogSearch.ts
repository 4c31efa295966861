import {
  buildCatalogSearchIndex,
  searchCatalog,
  type Catalog,
  type CatalogSearchResult,
} from '@couplet/domain';
import { useMemo } from 'react';

import { useSession } from '@/lib/session';

/** Reads only the phone's copies, so it works offline. */
export function useCatalogSearch(
  catalog: Catalog,
  terms: readonly string[]
): CatalogSearchResult[] {
  const session = useSession();
  const index = useMemo(
    () => buildCatalogSearchIndex(catalog, session.uid, new Map()),
    [catalog, session]
  );
  return useMemo(() => searchCatalog(index, terms), [index, terms]);
}
