import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { monitorConnection } from './monitorConnection';
import { createPersistOptions, persistQueriesOnBackground } from './queryPersistence';
import { SessionContext } from './SessionContext';
import type { Session } from './types';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Starts the queue only after the restore, because acknowledgements write to the cache. */
function RestoredSession({ session, children }: SessionProviderProps): ReactNode {
  const isRestoring = useIsRestoring();
  useEffect(
    () => (isRestoring ? undefined : monitorConnection(session)),
    [isRestoring, session]
  );
  useEffect(
    () => (isRestoring ? undefined : persistQueriesOnBackground(session)),
    [isRestoring, session]
  );
  return isRestoring ? null : <SessionContext value={session}>{children}</SessionContext>;
}

/** Restores the account's cached queries, then renders `children` and starts syncing. */
export function SessionProvider({
  session,
  children,
}: SessionProviderProps): ReactElement {
  const persistOptions = useMemo(() => createPersistOptions(session), [session]);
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
