import { useFocusEffect } from 'expo-router';
import { create } from 'zustand';

const useRefusalViews = create(() => ({ focusedCount: 0 }));

/** Returns the function that unregisters the view. */
function registerFocusedView(): () => void {
  useRefusalViews.setState(({ focusedCount }) => ({ focusedCount: focusedCount + 1 }));
  return () =>
    useRefusalViews.setState(({ focusedCount }) => ({ focusedCount: focusedCount - 1 }));
}

/** For a component that shows refused changes, so that no toast repeats them over it. */
export function useRegisterRefusalView(): void {
  useFocusEffect(registerFocusedView);
}

export function useIsRefusalViewFocused(): boolean {
  return useRefusalViews(({ focusedCount }) => focusedCount > 0);
}
