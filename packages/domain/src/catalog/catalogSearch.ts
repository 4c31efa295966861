import { compareByLastEdit, type Catalog, type CatalogItem } from './catalogItems';
import { matchesSearchTerms, normalizeCatalogText } from './textSearch';

/** In order of rank. */
const SEARCH_FIELDS = ['title', 'writer', 'lyric'] as const;
type SearchField = (typeof SEARCH_FIELDS)[number];

interface IndexedText {
  field: SearchField;
  text: string;
  normalizedText: string;
}

export type CatalogSearchIndex = { item: CatalogItem; texts: IndexedText[] }[];

export interface CatalogSearchResult {
  item: CatalogItem;
  /** The highest-ranked text of the item that matches. */
  match: { field: SearchField; text: string };
}

function indexText(field: SearchField, text: string): IndexedText {
  return { field, text, normalizedText: normalizeCatalogText(text) };
}

/** Normalizes every text once, so that a keystroke only compares strings. */
export function buildCatalogSearchIndex(
  catalog: Catalog,
  uid: string,
  lyricTextByProjectId: ReadonlyMap<string, string>
): CatalogSearchIndex {
  const items = [...catalog.itemsByFolderId.values()].flat().sort(compareByLastEdit);
  return items.map((item) => {
    if (item.kind === 'folder') {
      return { item, texts: [indexText('title', item.folder.name)] };
    }
    const cowriterNames = Object.entries(item.project.participants)
      .filter(([participantId]) => participantId !== uid)
      .map(([, { displayName }]) => displayName);
    const lyricLines = lyricTextByProjectId.get(item.id)?.split('\n') ?? [];
    const texts = [
      indexText('title', item.project.title),
      ...cowriterNames.map((name) => indexText('writer', name)),
      ...lyricLines.map((line) => indexText('lyric', line)),
    ];
    return { item, texts };
  });
}

/** Lists title matches, then co-writer matches, then lyric matches, each by last edit. */
export function searchCatalog(
  index: CatalogSearchIndex,
  terms: readonly string[]
): CatalogSearchResult[] {
  const results = index.flatMap(({ item, texts }) => {
    const match = texts.find(({ normalizedText }) =>
      matchesSearchTerms(normalizedText, terms)
    );
    return match ? [{ item, match }] : [];
  });
  return SEARCH_FIELDS.flatMap((field) =>
    results.filter(({ match }) => match.field === field)
  );
}
