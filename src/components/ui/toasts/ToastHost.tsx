import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';

import { ToastOutlet } from './ToastOutlet';

/** Clears the tab bar, or a form's footer or a toolbar on top of the keyboard. */
const BOTTOM_BAR_CLEARANCE = SIZES.tabBar + SPACING.xl;

/** Mounted once, after the navigator in the root layout. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  return (
    <ToastOutlet
      style={{ bottom: Math.max(keyboardHeight, insets.bottom) + BOTTOM_BAR_CLEARANCE }}
    />
  );
}
