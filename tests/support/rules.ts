import type { CollectionPath, StoredDocument } from '@couplet/domain';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  setLogLevel,
  type CollectionReference,
  type DocumentReference,
} from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/emulatorProject';
import type { Caller, SharedProject, TestUser } from './backend';

export * from './backend';

export const ROLES = ['owner', 'cowriter', 'stranger', 'signedOut'] as const;
export const NON_OWNER_ROLES = ['cowriter', 'stranger', 'signedOut'] as const;

let environment: RulesTestEnvironment;
const contextByUid = new Map<string | undefined, RulesTestContext>();

beforeAll(async () => {
  // The SDK logs every denied write, and these tests expect many.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
});

afterAll(() => environment.cleanup());

function getContext(user: Caller | null): RulesTestContext {
  const context =
    contextByUid.get(user?.id) ??
    (user
      ? environment.authenticatedContext(user.id)
      : environment.unauthenticatedContext());
  contextByUid.set(user?.id, context);
  return context;
}

export function getUserByRole(
  shared: SharedProject,
  role: (typeof ROLES)[number]
): TestUser | null {
  return role === 'signedOut' ? null : shared[role];
}

/** Returns a client SDK reference, subject to the rules. A `user` of `null` is signed out. */
export function getCollectionAs(
  user: Caller | null,
  { path }: CollectionPath<StoredDocument>
): CollectionReference {
  return collection(getContext(user).firestore(), path);
}

export function getDocumentAs(
  user: Caller | null,
  collectionPath: CollectionPath<StoredDocument>,
  id: string
): DocumentReference {
  return doc(getCollectionAs(user, collectionPath), id);
}

export async function expectAllowed(request: Promise<unknown>): Promise<void> {
  await expect(request.then(() => 'allowed')).resolves.toBe('allowed');
}

export async function expectDenied(request: Promise<unknown>): Promise<void> {
  await expect(request).rejects.toMatchObject({ code: 'permission-denied' });
}
