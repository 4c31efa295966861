import { randomBytes } from 'node:crypto';

import { saveProfileCallable, type Profile, type ProfileFields } from '@couplet/domain';
import { getAuth } from 'firebase-admin/auth';

import { TEST_PASSWORD } from '../emulatorProject';
import { callAs } from './callAs';

export interface TestAccount {
  /** The auth uid. */
  id: string;
  email: string;
  password: string;
}

export type TestUser = TestAccount & Profile;

/** Returns 13 characters that are valid as a document id, a handle and an email's local part. */
export function createUniqueId(): string {
  return `t${randomBytes(6).toString('hex')}`;
}

/** Creates an Auth user without a profile. */
export async function createAccount(
  email: string = `${createUniqueId()}@example.com`
): Promise<TestAccount> {
  const { uid } = await getAuth().createUser({ email, password: TEST_PASSWORD });
  return { id: uid, email, password: TEST_PASSWORD };
}

/** Creates an Auth user and its profile. The default is unlisted, to stay out of searches. */
export async function createUser({
  email,
  ...fields
}: Partial<ProfileFields> & { email?: string } = {}): Promise<TestUser> {
  const account = await createAccount(email);
  const profile = await callAs(account, saveProfileCallable, {
    displayName: 'Test Writer',
    handle: createUniqueId(),
    role: 'songwriter',
    genres: [],
    skills: [],
    bio: '',
    searchable: false,
    ...fields,
  });
  return { ...profile, ...account };
}
