import {
  COLLECTIONS,
  normalizeHandle,
  normalizeSearchText,
  type Genre,
  type Profile,
  type Skill,
} from '@couplet/domain';
import { pick } from 'es-toolkit';
import {
  documentId,
  limit,
  orderBy,
  startAfter,
  where,
  type QueryConstraint,
} from 'firebase/firestore';

import {
  fetchDocument,
  fetchDocuments,
  getRefusalReason,
  type AccountConnection,
} from '@/lib/firebase';

export const SEARCH_PAGE_SIZE = 20;

const PUBLIC_FIELDS = [
  'id',
  'displayName',
  'handle',
  'role',
  'genres',
  'skills',
  'bio',
] as const;

export type PublicProfile = Pick<Profile, (typeof PUBLIC_FIELDS)[number]>;
export type ProfileTag = Genre | Skill;

export interface SearchFilter {
  /** The start of any word of the name, or an exact handle after `@`. */
  text: string;
  tags: ProfileTag[];
}

export interface SearchPage {
  profiles: PublicProfile[];
  /** The profile id after which the next page starts, or `null` on the last page. */
  nextCursor: string | null;
}

/** Makes filters with the same results equal, so that they share one cache entry. */
export function normalizeSearchFilter({ text, tags }: SearchFilter): SearchFilter {
  return { text: normalizeSearchText(text), tags: [...tags].sort() };
}

function buildTextConstraints(text: string): QueryConstraint[] {
  if (text === '' || text === '@') {
    return [];
  }
  return text.startsWith('@')
    ? [where('handle', '==', normalizeHandle(text))]
    : [where('namePrefixes', 'array-contains', text)];
}

/** Reads at most one profile more than a page holds, however many profiles exist. */
export async function fetchSearchPage(
  account: AccountConnection,
  filter: SearchFilter,
  cursor: string | null
): Promise<SearchPage> {
  const { text, tags } = normalizeSearchFilter(filter);
  const matches = await fetchDocuments(
    account,
    COLLECTIONS.profiles,
    where('searchable', '==', true),
    ...tags.map((tag) => where(`tags.${tag}`, '==', true)),
    ...buildTextConstraints(text),
    orderBy(documentId()),
    ...(cursor === null ? [] : [startAfter(cursor)]),
    limit(SEARCH_PAGE_SIZE + 1)
  );
  const pageMatches = matches.slice(0, SEARCH_PAGE_SIZE);
  return {
    profiles: pageMatches
      .filter(({ id }) => id !== account.uid)
      .map((profile) => pick(profile, PUBLIC_FIELDS)),
    nextCursor:
      matches.length > SEARCH_PAGE_SIZE ? (pageMatches.at(-1)?.id ?? null) : null,
  };
}

/** Resolves to `null` for a hidden or deleted profile: the rules refuse both alike. */
export async function fetchPublicProfile(
  account: AccountConnection,
  profileId: string
): Promise<PublicProfile | null> {
  try {
    const profile = await fetchDocument(account, COLLECTIONS.profiles, profileId);
    return profile && pick(profile, PUBLIC_FIELDS);
  } catch (error) {
    if (getRefusalReason(error) === 'accessDenied') {
      return null;
    }
    throw error;
  }
}
