import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';

import {
  describeUser,
  subscribeToUser,
  type SignedInUser,
} from '../services/signedInUser';

/** Also `null` inside a session, until Auth has restored its user. */
export function useSignedInUser(): SignedInUser | null {
  const { firebase } = useDependencies();
  const { currentUser } = firebase.auth;
  const [user, setUser] = useState(() => currentUser && describeUser(currentUser));
  useEffect(() => subscribeToUser(firebase, setUser), [firebase]);
  return user;
}
