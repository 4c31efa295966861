import { createSyncStoragePersister } from '@tanstack/query-sync-storage-persister';
import { useIsRestoring, type Query } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { monitorConnection } from './monitorConnection';
import { SessionContext } from './SessionContext';
import type { Session } from './types';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** A failed refetch keeps its data. A query with `gcTime: 0` lives only while on screen. */
function isPersistedQuery({ state, options }: Query): boolean {
  return state.data !== undefined && options.gcTime !== 0;
}

/** Starts the queue only after the restore, because acknowledgements write to the cache. */
function RestoredSession({ session, children }: SessionProviderProps): ReactNode {
  const isRestoring = useIsRestoring();
  useEffect(
    () => (isRestoring ? undefined : monitorConnection(session)),
    [isRestoring, session]
  );
  return isRestoring ? null : <SessionContext value={session}>{children}</SessionContext>;
}

/** Restores the account's cached queries, then renders `children` and starts syncing. */
export function SessionProvider({
  session,
  children,
}: SessionProviderProps): ReactElement {
  const persistOptions = useMemo(
    () => ({
      maxAge: Infinity,
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: isPersistedQuery,
      },
      persister: createSyncStoragePersister({
        key: 'queryCache',
        storage: session.storage.stringStorage,
      }),
    }),
    [session]
  );
  return (
    <PersistQueryClientProvider
      key={session.uid}
      client={session.queryClient}
      persistOptions={persistOptions}
    >
      <RestoredSession session={session}>{children}</RestoredSession>
    </PersistQueryClientProvider>
  );
}
