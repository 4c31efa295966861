import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { defineSessionValue, useSession, type Session } from '@/lib/session';

const getRefusalViews = defineSessionValue(() => ({ focusedCount: 0 }));

/** For a component that shows refused changes, so that no toast repeats them over it. */
export function useRegisterRefusalView(): void {
  const session = useSession();
  useFocusEffect(
    useCallback(() => {
      const refusalViews = getRefusalViews(session);
      refusalViews.focusedCount += 1;
      return () => {
        refusalViews.focusedCount -= 1;
      };
    }, [session])
  );
}

export function hasFocusedRefusalView(session: Session): boolean {
  return getRefusalViews(session).focusedCount > 0;
}
