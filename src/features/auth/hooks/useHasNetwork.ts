import { useEffect, useState } from 'react';

import { useDependencies } from '@/lib/dependencies';

/** For screens outside a session, where `useIsOnline` is not available. */
export function useHasNetwork(): boolean {
  const { connectivity } = useDependencies();
  const [hasNetwork, setHasNetwork] = useState(true);
  useEffect(() => connectivity.subscribe(setHasNetwork), [connectivity]);
  return hasNetwork;
}
