import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

import { registerFooter } from './toastStore';

/**
 * Keeps toasts above a footer while its screen has focus. `footerHeight` excludes the
 * bottom safe area and the keyboard.
 */
export function useToastClearance(footerHeight: number): void {
  const footerId = useId();
  useFocusEffect(
    useCallback(() => registerFooter(footerId, footerHeight), [footerId, footerHeight])
  );
}
