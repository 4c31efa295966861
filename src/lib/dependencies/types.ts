import type { FirebaseConnection } from '@/lib/firebase';

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. Returns the unsubscriber. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

/** What differs between the production, development and test entry points. */
export interface AppDependencies {
  firebase: FirebaseConnection;
  connectivity: Connectivity;
}
