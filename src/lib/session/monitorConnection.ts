import { COLLECTIONS } from '@couplet/domain';
import { debounce } from 'es-toolkit';
import {
  disableNetwork,
  enableNetwork,
  getCountFromServer,
  limit,
  onSnapshot,
  query,
} from 'firebase/firestore';
import { AppState } from 'react-native';

import { classifyRequestError, getCollectionRef, getDocumentRef } from '@/lib/firebase';

import type { Session } from './types';
import { watchProbeResult } from './watchProbeResult';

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

/**
 * Whether Firestore answers a single request, which costs one read. A broken stream retries
 * silently for up to 45 seconds, and a count does not use the stream.
 */
async function probeFirestore(session: Session): Promise<boolean> {
  const folders = getCollectionRef(session, COLLECTIONS.folders(session.uid));
  try {
    await getCountFromServer(query(folders, limit(1)));
    return true;
  } catch (error) {
    return classifyRequestError(error).kind !== 'unreachable';
  }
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

  // A returning network and the foreground restart the streams themselves.
  const shouldProbe = (): boolean => hasNetwork && AppState.currentState !== 'background';

  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active' && hasNetwork) {
      void reconnectFirestore(session);
      mutationQueue.resume();
    }
  });
  const unsubscribers = [
    dependencies.connectivity.subscribe(handleNetworkChange),
    watchFirestoreReachability(session, handleReachabilityChange),
    watchProbeResult(
      async () => !shouldProbe() || probeFirestore(session),
      () => void reconnectFirestore(session)
    ),
    mutationQueue.store.subscribe(publishState),
  ];

  return () => {
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    mutationQueue.pause();
  };
}
