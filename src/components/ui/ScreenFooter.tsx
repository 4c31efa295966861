import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { useToastClearance } from './toasts/useToastClearance';

/** The actions at the foot of a Screen with `hasBottomInset`. Toasts appear above it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  useToastClearance(height);
  return (
    <View
      style={styles.footer}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.md },
});
