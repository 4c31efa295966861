import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
}

interface ToastState {
  toast: Toast | null;
  shownCount: number;
  /** In mount order. Only the last outlet, which is the topmost, draws the toast. */
  outletIds: string[];
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  shownCount: 0,
  outletIds: [],
}));

/** Replaces the visible toast. Callable outside React. */
export function showToast(options: ToastOptions): void {
  useToastStore.setState(({ shownCount }) => ({
    toast: { ...options, id: shownCount },
    shownCount: shownCount + 1,
  }));
  AccessibilityInfo.announceForAccessibility(options.message);
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters `outletId`. */
export function registerToastOutlet(outletId: string): () => void {
  useToastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
  return () =>
    useToastStore.setState(({ outletIds }) => ({
      outletIds: outletIds.filter((id) => id !== outletId),
    }));
}
