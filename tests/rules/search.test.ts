import { COLLECTIONS, type ProfileFields } from '@couplet/domain';
import { range } from 'es-toolkit';

import {
  fetchPublicProfile,
  fetchSearchPage,
  SEARCH_PAGE_SIZE,
  type SearchFilter,
} from '@/features/search/services/profileSearch';
import type { AccountConnection } from '@/lib/firebase';

import {
  createUniqueId,
  createUser,
  getCollectionAs,
  type TestUser,
} from '../support/rules';

// These run the app's own search query against the rules.

let searcher: TestUser;
let zoe: TestUser;

function connectAs(user: TestUser): AccountConnection {
  const { firestore } = getCollectionAs(user, COLLECTIONS.profiles);
  return { uid: user.id, firebase: { firestore } } as AccountConnection;
}

function createListedUser(fields: Partial<ProfileFields>): Promise<TestUser> {
  return createUser({ searchable: true, ...fields });
}

async function searchIds(filter: Partial<SearchFilter>, user = searcher) {
  const page = await fetchSearchPage(
    connectAs(user),
    { text: '', tags: [], ...filter },
    null
  );
  return page.profiles.map(({ id }) => id);
}

beforeAll(async () => {
  searcher = await createUser();
  zoe = await createListedUser({ displayName: 'Zoë Sørensen' });
});

test.each(['zoe', 'ZOË', 'Sørensen', 'sorensen', '  zoe  s '])(
  'finds "Zoë Sørensen" by "%s"',
  async (text) => {
    expect(await searchIds({ text })).toContain(zoe.id);
  }
);

test('does not match the middle of a word', async () => {
  expect(await searchIds({ text: 'rensen' })).not.toContain(zoe.id);
});

test('finds a listed profile by its exact handle', async () => {
  expect(await searchIds({ text: `@${zoe.handle.toUpperCase()}` })).toEqual([zoe.id]);
});

test('requires every selected tag', async () => {
  const displayName = createUniqueId();
  const match = await createListedUser({
    displayName,
    genres: ['jazz'],
    skills: ['keys'],
  });
  await createListedUser({ displayName, genres: ['jazz'], skills: ['bass'] });

  expect(await searchIds({ text: displayName, tags: ['jazz', 'keys'] })).toEqual([
    match.id,
  ]);
});

test('leaves out the searcher', async () => {
  expect(await searchIds({ text: 'zoe' }, zoe)).not.toContain(zoe.id);
});

test('leaves out a hidden profile, by name and by handle', async () => {
  const hidden = await createUser({ displayName: createUniqueId(), searchable: false });

  expect(await searchIds({ text: hidden.displayName })).toEqual([]);
  expect(await searchIds({ text: `@${hidden.handle}` })).toEqual([]);
});

test('reads a hidden profile as missing', async () => {
  const hidden = await createUser({ searchable: false });

  expect(await fetchPublicProfile(connectAs(searcher), hidden.id)).toBeNull();
});

test('lists each match once across pages', async () => {
  const filter = { text: createUniqueId(), tags: [] };
  const users = await Promise.all(
    range(SEARCH_PAGE_SIZE + 1).map(() => createListedUser({ displayName: filter.text }))
  );

  const firstPage = await fetchSearchPage(connectAs(searcher), filter, null);
  const lastPage = await fetchSearchPage(
    connectAs(searcher),
    filter,
    firstPage.nextCursor
  );

  expect([...firstPage.profiles, ...lastPage.profiles].map(({ id }) => id)).toEqual(
    users.map(({ id }) => id).sort()
  );
  expect(lastPage.nextCursor).toBeNull();
});
