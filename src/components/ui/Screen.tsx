import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS } from '@/constants/theme';

interface ScreenProps extends ViewProps {
  /** Off by default, so that lists scroll under the home indicator and pad their own end. */
  hasBottomInset?: boolean;
}

export function Screen({
  hasBottomInset = false,
  style,
  ...viewProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };
  return <View style={[styles.screen, padding, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
