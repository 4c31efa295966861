import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

/** The distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  const { bottom } = useSafeAreaInsets();
  // The iOS inset is mostly empty space around the home indicator; Android's can hold buttons.
  const offset = Platform.OS === 'ios' ? bottom - SPACING.sm : bottom + SPACING.sm;
  return Math.max(offset, SPACING.md);
}

/** The bottom padding that lets a tab's content scroll clear of the tab bar. */
export function useTabBarInset(): number {
  return useTabBarOffset() + SIZES.tabBar + SPACING.lg;
}
