import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseConnection {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** A connection together with the account on whose behalf it is used. */
export interface AccountConnection {
  uid: string;
  firebase: FirebaseConnection;
}
