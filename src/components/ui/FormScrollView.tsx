import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '@/constants/theme';

import { useToastClearance } from './toasts/useToastClearance';

/** Keeps the hint or error under the focused field visible too. */
const FIELD_CLEARANCE = SPACING.xxxl;

/** Takes a scroll view's props, so that it can be a list's `renderScrollComponent`. */
interface FormScrollViewProps extends Omit<ScrollViewProps, 'contentContainerStyle'> {
  /** Stays at the bottom of the screen, and above the keyboard while that is open. */
  footer?: ReactNode;
  /** The height to keep visible under the focused field, such as for a submit button. */
  fieldClearance?: number;
  contentStyle?: StyleProp<ViewStyle>;
}

/** Scrolls the focused field clear of the keyboard and the footer. Pads the bottom safe area. */
export function FormScrollView({
  children,
  footer,
  fieldClearance = FIELD_CLEARANCE,
  contentStyle,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerHeightAboveKeyboard = footer ? footerHeight - insets.bottom : 0;
  useToastClearance(footerHeightAboveKeyboard);
  return (
    <>
      <KeyboardAwareScrollView
        {...scrollViewProps}
        bottomOffset={footerHeightAboveKeyboard + fieldClearance}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        style={styles.scrollView}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: SPACING.xl + (footer ? 0 : insets.bottom) },
          contentStyle,
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.footer, { paddingBottom: insets.bottom + SPACING.md }]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    backgroundColor: COLORS.background,
  },
});
