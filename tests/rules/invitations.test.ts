import {
  COLLECTIONS,
  createInviteLinkCallable,
  type Invitation,
  type InviteLink,
} from '@couplet/domain';
import {
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { inviteUser } from '../support/invitations';
import {
  callAs,
  createSharedProject,
  createUser,
  expectAllowed,
  expectDenied,
  getCollectionAs,
  getDocumentAs,
  NON_OWNER_ROLES,
  type SharedProject,
  type TestUser,
} from '../support/rules';

const ALL_ROLES = ['owner', 'recipient', 'cowriter', 'stranger', 'signedOut'] as const;

let shared: SharedProject;
let users: Record<(typeof ALL_ROLES)[number], TestUser | null>;
let invitation: Invitation;
let link: InviteLink;

beforeAll(async () => {
  shared = await createSharedProject();
  const { project, owner, cowriter, stranger } = shared;
  const recipient = await createUser();
  users = { owner, recipient, cowriter, stranger, signedOut: null };
  invitation = await inviteUser(project, recipient);
  ({ link } = await callAs(owner, createInviteLinkCallable, { projectId: project.id }));
});

describe('invitations', () => {
  test.each([
    ['owner', 'ownerId'],
    ['recipient', 'toId'],
  ] as const)('lets the %s list them by %s', async (role, field) => {
    const invitations = getCollectionAs(users[role], COLLECTIONS.invitations);

    await expectAllowed(getDocs(query(invitations, where(field, '==', users[role]?.id))));
  });

  test.each(NON_OWNER_ROLES)('denies a read by %s', (role) =>
    expectDenied(
      getDoc(getDocumentAs(users[role], COLLECTIONS.invitations, invitation.id))
    )
  );

  test.each(ALL_ROLES)('denies a write by %s', (role) =>
    expectDenied(
      updateDoc(getDocumentAs(users[role], COLLECTIONS.invitations, invitation.id), {
        status: 'accepted',
      })
    )
  );
});

describe('inviteLinks', () => {
  test('lets the owner list them', async () => {
    const links = getCollectionAs(shared.owner, COLLECTIONS.inviteLinks);

    await expectAllowed(getDocs(query(links, where('ownerId', '==', shared.owner.id))));
  });

  test.each(NON_OWNER_ROLES)('denies a read by %s', (role) =>
    expectDenied(getDoc(getDocumentAs(users[role], COLLECTIONS.inviteLinks, link.id)))
  );

  test.each(ALL_ROLES)('denies a write by %s', (role) =>
    expectDenied(
      setDoc(getDocumentAs(users[role], COLLECTIONS.inviteLinks, link.id), link)
    )
  );
});

describe('roles', () => {
  test('denies a co-writer who writes the owner role', () => {
    const { project, cowriter } = shared;
    const ref = getDocumentAs(cowriter, COLLECTIONS.members(project.id), cowriter.id);

    return expectDenied(updateDoc(ref, { role: 'owner' }));
  });

  test('denies a co-writer who writes ownerId', () => {
    const { project, cowriter } = shared;
    const ref = getDocumentAs(cowriter, COLLECTIONS.projects, project.id);

    return expectDenied(updateDoc(ref, { ownerId: cowriter.id }));
  });
});

describe('blockedProfiles', () => {
  function getBlockAs(user: TestUser | null) {
    const { owner, cowriter } = shared;
    return getDocumentAs(user, COLLECTIONS.blockedProfiles(owner.id), cowriter.id);
  }

  function buildBlock() {
    return { id: shared.cowriter.id, displayName: 'Caleb Ruiz', createdAt: 1 };
  }

  test('lets the user block, read and unblock', async () => {
    const ref = getBlockAs(shared.owner);

    await expectAllowed(setDoc(ref, buildBlock()));
    await expectAllowed(getDoc(ref));
    await expectAllowed(deleteDoc(ref));
  });

  test.each(NON_OWNER_ROLES)('denies all access by %s', async (role) => {
    const ref = getBlockAs(users[role]);

    await expectDenied(getDoc(ref));
    await expectDenied(setDoc(ref, buildBlock()));
    await expectDenied(deleteDoc(ref));
  });

  test.each([
    { id: 'other' },
    { displayName: 'x'.repeat(41) },
    { createdAt: 'today' },
    { note: 'extra field' },
  ])('denies a block with %j', (fields) =>
    expectDenied(setDoc(getBlockAs(shared.owner), { ...buildBlock(), ...fields }))
  );
});
