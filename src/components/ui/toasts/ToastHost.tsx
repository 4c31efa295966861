import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { ToastOutlet } from './ToastOutlet';
import { useToastStore } from './toastStore';

/** The height of the tab bar with its margin, which also clears a one-button footer. */
const MIN_FOOTER_HEIGHT = SIZES.tabBar + SPACING.lg;

/** Mounted once, after the navigator in the root layout. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  const footerHeight = useToastStore(({ heightByFooterId }) =>
    Math.max(MIN_FOOTER_HEIGHT, ...Object.values(heightByFooterId))
  );
  const bottom = Math.max(keyboardHeight, insets.bottom) + footerHeight + SPACING.sm;
  return <ToastOutlet style={{ bottom }} />;
}
