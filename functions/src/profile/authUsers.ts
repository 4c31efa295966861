import { getAuth } from 'firebase-admin/auth';

/** A valid ID token does not prove this: it outlives its account by up to an hour. */
export async function hasAuthUser(uid: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid }]);
  return users.length > 0;
}
