import { COLLECTIONS } from '@couplet/domain';
import { debounce } from 'es-toolkit';
import { disableNetwork, enableNetwork, onSnapshot } from 'firebase/firestore';
import { AppState } from 'react-native';

import { getDocumentRef } from '@/lib/firebase';

import type { Session } from './types';

/** Longer than a normal reconnection, which would otherwise flash the offline banner. */
const FIRESTORE_OFFLINE_DELAY_MS = 3_000;

/** Firestore marks snapshots `fromCache` while its stream to the backend is down. */
function watchFirestoreReachability(
  session: Session,
  listener: (isReachable: boolean) => void
): () => void {
  const reportUnreachable = debounce(() => listener(false), FIRESTORE_OFFLINE_DELAY_MS);
  const reportReachable = (): void => {
    reportUnreachable.cancel();
    listener(true);
  };
  const unsubscribe = onSnapshot(
    getDocumentRef(session, COLLECTIONS.profiles, session.uid),
    { includeMetadataChanges: true },
    ({ metadata }) => (metadata.fromCache ? reportUnreachable() : reportReachable()),
    // A listener fails only when the backend answers with a refusal.
    reportReachable
  );
  return () => {
    reportUnreachable.cancel();
    unsubscribe();
  };
}

/** Restarts Firestore's streams at once; its own backoff can last 60 seconds. */
async function reconnectFirestore({ firebase }: Session): Promise<void> {
  await disableNetwork(firebase.firestore);
  await enableNetwork(firebase.firestore);
}

/** Keeps `session.connection` current and runs the queue while there is a network. */
export function monitorConnection(session: Session): () => void {
  const { connection, dependencies, mutationQueue } = session;
  let hasNetwork = true;
  let isFirestoreReachable = true;

  const publishState = (): void => {
    const { isBackendUnreachable } = mutationQueue.store.getState();
    const isOnline = hasNetwork && isFirestoreReachable && !isBackendUnreachable;
    if (isOnline !== connection.getState().isOnline) {
      connection.setState({ isOnline });
    }
  };

  const handleNetworkChange = (isConnected: boolean): void => {
    if (isConnected && !hasNetwork) {
      void reconnectFirestore(session);
    }
    hasNetwork = isConnected;
    if (isConnected) {
      mutationQueue.resume();
    } else {
      mutationQueue.pause();
    }
    publishState();
  };

  const handleReachabilityChange = (isReachable: boolean): void => {
    if (isReachable && !isFirestoreReachable && hasNetwork) {
      mutationQueue.resume();
    }
    isFirestoreReachable = isReachable;
    publishState();
  };

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && hasNetwork) {
      void reconnectFirestore(session);
      mutationQueue.resume();
    }
  });
  const unsubscribers = [
    dependencies.connectivity.subscribe(handleNetworkChange),
    watchFirestoreReachability(session, handleReachabilityChange),
    mutationQueue.store.subscribe(publishState),
  ];

  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    mutationQueue.pause();
  };
}
