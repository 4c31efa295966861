import { omit } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
  /** The outlets that were mounted when the toast was shown. */
  outletIds: string[];
}

interface ToastState {
  toast: Toast | null;
  shownCount: number;
  /** In mount order, so the last outlet is the topmost. */
  outletIds: string[];
  /** The footers of the focused screen. */
  heightByFooterId: Record<string, number>;
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  shownCount: 0,
  outletIds: [],
  heightByFooterId: {},
}));

/** Replaces the visible toast. Callable outside React. */
export function showToast(options: ToastOptions): void {
  useToastStore.setState(({ shownCount, outletIds }) => ({
    toast: { ...options, id: shownCount, outletIds },
    shownCount: shownCount + 1,
  }));
  AccessibilityInfo.announceForAccessibility(options.message);
}

/** The topmost outlet draws the toast, except that of a sheet that opened after it was shown. */
export function selectOutletToast(
  { toast, outletIds }: ToastState,
  outletId: string
): Toast | null {
  const eligibleIds = outletIds.filter((id) => toast?.outletIds.includes(id));
  return outletId === (eligibleIds.at(-1) ?? outletIds[0]) ? toast : null;
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Does nothing if another toast has replaced the one with `message`. */
export function hideToastWithMessage(message: string): void {
  if (useToastStore.getState().toast?.message === message) {
    hideToast();
  }
}

/** Returns the function that unregisters `footerId`. */
export function registerFooter(footerId: string, height: number): () => void {
  useToastStore.setState(({ heightByFooterId }) => ({
    heightByFooterId: { ...heightByFooterId, [footerId]: height },
  }));
  return () =>
    useToastStore.setState(({ heightByFooterId }) => ({
      heightByFooterId: omit(heightByFooterId, [footerId]),
    }));
}

/** Returns the function that unregisters `outletId`. */
export function registerToastOutlet(outletId: string): () => void {
  useToastStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
  return () =>
    useToastStore.setState(({ outletIds }) => ({
      outletIds: outletIds.filter((id) => id !== outletId),
    }));
}
