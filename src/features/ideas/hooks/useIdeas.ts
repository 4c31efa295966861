import {
  getIdeaSearchText,
  listActiveIdeas,
  matchesSearchTerms,
  type Idea,
  type MediaAsset,
} from '@couplet/domain';
import { useMemo } from 'react';

import { usePrivateAssets } from '@/features/media';
import {
  getLoadedData,
  mapLoadable,
  useOwnDocuments,
  type Loadable,
} from '@/lib/queries';

import { ideaCollection } from '../services/ideas';

export interface IdeaEntry {
  idea: Idea;
  /** `null` for a text idea, and until the asset's document reaches this phone. */
  asset: MediaAsset | null;
}

/** The user's ideas, newest first, with queued changes applied. */
export function useIdeas(): Loadable<IdeaEntry[]> {
  const ideas = useOwnDocuments(ideaCollection);
  const assets = getLoadedData(usePrivateAssets());
  return useMemo(() => {
    const assetById = new Map(assets?.map((asset) => [asset.id, asset]));
    return mapLoadable(ideas, (documents) =>
      listActiveIdeas(documents).map((idea) => ({
        idea,
        asset: idea.kind === 'audio' ? (assetById.get(idea.mediaId) ?? null) : null,
      }))
    );
  }, [assets, ideas]);
}

/** Reads only the phone's copy, so it works offline. Without terms, nothing matches. */
export function useIdeaSearch(terms: readonly string[]): IdeaEntry[] {
  const entries = getLoadedData(useIdeas());
  const index = useMemo(
    () =>
      (entries ?? []).map((entry) => ({
        entry,
        searchText: getIdeaSearchText(entry.idea),
      })),
    [entries]
  );
  return useMemo(
    () =>
      index
        .filter(({ searchText }) => matchesSearchTerms(searchText, terms))
        .map(({ entry }) => entry),
    [index, terms]
  );
}
