import {
  COLLECTIONS,
  leaveProjectCallable,
  saveProfileCallable,
  type ProfileFields,
} from '@couplet/domain';

import {
  callAs,
  createAccount,
  createSharedProject,
  createUniqueId,
  createUser,
  expectRefusal,
  getStoredDocument,
} from '../support/functions';
import { inviteUser } from '../support/invitations';

function buildFields(fields: Partial<ProfileFields> = {}): ProfileFields {
  return {
    displayName: 'Odile Warren',
    handle: createUniqueId(),
    role: 'both',
    genres: ['pop'],
    skills: ['topline'],
    bio: '',
    searchable: false,
    ...fields,
  };
}

describe('saveProfile', () => {
  test('stores the fields as normalized, with their search index', async () => {
    const account = await createAccount();
    const handle = createUniqueId();
    const fields = buildFields({
      displayName: ' Zoë \n Ek ',
      handle: ` @${handle.toUpperCase()}`,
    });

    await callAs(account, saveProfileCallable, fields);

    expect(await getStoredDocument(COLLECTIONS.profiles, account.id)).toMatchObject({
      displayName: 'Zoë Ek',
      handle,
      tags: { pop: true, topline: true },
      namePrefixes: expect.arrayContaining(['zoe e', 'ek']),
    });
  });

  test('ignores an id and a createdAt in the request', async () => {
    const user = await createUser();
    const forgedFields = { ...buildFields(), id: 'other', createdAt: 1 };

    const profile = await callAs(user, saveProfileCallable, forgedFields);

    expect(profile).toMatchObject({ id: user.id, createdAt: user.createdAt });
  });

  test('gives a handle to only one of two simultaneous requests', async () => {
    const accounts = await Promise.all([createAccount(), createAccount()]);
    const fields = buildFields();

    const results = await Promise.allSettled(
      accounts.map((account) => callAs(account, saveProfileCallable, fields))
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { details: { reason: 'handleTaken' } } },
    ]);
  });

  test('releases the previous handle', async () => {
    const [user, account] = await Promise.all([createUser(), createAccount()]);
    await callAs(user, saveProfileCallable, buildFields());

    const profile = await callAs(
      account,
      saveProfileCallable,
      buildFields({ handle: user.handle })
    );

    expect(profile.handle).toBe(user.handle);
  });

  test.each<[string, object]>([
    ['a blank name', { displayName: '  ' }],
    ['a name of 41 characters', { displayName: 'x'.repeat(41) }],
    ['a handle with a slash', { handle: 'a/b/c' }],
    ['an unknown role', { role: 'admin' }],
    ['an unknown skill', { skills: ['juggling'] }],
    ['six genres', { genres: ['pop', 'rnb', 'rock', 'folk', 'soul', 'jazz'] }],
    ['a bio of 281 characters', { bio: 'x'.repeat(281) }],
  ])('refuses %s and stores nothing', async (_description, fields) => {
    const account = await createAccount();

    await expectRefusal(
      callAs(account, saveProfileCallable, buildFields(fields)),
      'invalidRequest'
    );

    expect(await getStoredDocument(COLLECTIONS.profiles, account.id)).toBeUndefined();
  });

  test('refuses a signed-out caller', () =>
    expectRefusal(callAs(null, saveProfileCallable, buildFields()), 'unauthenticated'));
});

describe('a new display name', () => {
  const displayName = 'Caleb Moreno';

  test('reaches a song of which the user is a member', async () => {
    const { project, cowriter } = await createSharedProject();

    await callAs(cowriter, saveProfileCallable, buildFields({ displayName }));

    const stored = await getStoredDocument(COLLECTIONS.projects, project.id);
    expect(stored?.participants).toEqual({
      ...project.participants,
      [cowriter.id]: { displayName, colorIndex: 1 },
    });
  });

  test('reaches a song that the user has left', async () => {
    const { project, cowriter } = await createSharedProject();
    await callAs(cowriter, leaveProjectCallable, { projectId: project.id });

    await callAs(cowriter, saveProfileCallable, buildFields({ displayName }));

    const stored = await getStoredDocument(COLLECTIONS.projects, project.id);
    expect(stored?.participants[cowriter.id]?.displayName).toBe(displayName);
  });

  test('reaches a pending invitation that the user sent', async () => {
    const { project, owner, stranger } = await createSharedProject();
    const { id } = await inviteUser(project, stranger);

    await callAs(owner, saveProfileCallable, buildFields({ displayName }));

    expect(await getStoredDocument(COLLECTIONS.invitations, id)).toMatchObject({
      fromName: displayName,
    });
  });

  test.each([
    { searchable: true, toName: displayName },
    { searchable: false, toName: null },
  ])(
    'gives a received invitation toName $toName when searchable is $searchable',
    async ({ searchable, toName }) => {
      const { project, stranger } = await createSharedProject();
      const { id } = await inviteUser(project, stranger);
      const fields = buildFields({ displayName, searchable, genres: [], skills: [] });

      await callAs(stranger, saveProfileCallable, fields);

      expect(await getStoredDocument(COLLECTIONS.invitations, id)).toMatchObject({
        toName,
        toHandle: fields.handle,
      });
    }
  );
});
