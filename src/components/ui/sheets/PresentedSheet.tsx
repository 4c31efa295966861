import { TrueSheet, type SheetDetent } from '@lodev09/react-native-true-sheet';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING, withOpacity } from '@/constants/theme';

import { ToastOutlet } from '../toasts/ToastOutlet';
import { FooterOverlapContext } from './SheetFooterSpacer';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

const CONTENT_DETENTS: SheetDetent[] = ['auto'];
const TALL_DETENTS: SheetDetent[] = [0.88];
const GRABBER_OPTIONS = {
  width: 36,
  height: 5,
  topMargin: SPACING.sm,
  color: withOpacity(COLORS.text, 0.3),
  adaptive: false,
};

export interface SheetContentProps extends SheetHeaderProps {
  /**
   * `content` fits the children and scrolls once they outgrow the screen. `tall` has a fixed
   * height and scrolls. `list` is `tall` for a child that scrolls and pads itself, and
   * that ends in a SheetFooterSpacer.
   */
  layout?: 'content' | 'tall' | 'list';
  /** Stays visible below the scrolling children and above the keyboard. */
  footer?: ReactNode;
  isDismissible?: boolean;
  /** The time to focus an input: on iOS, `autoFocus` runs before the sheet is on screen. */
  onPresented?: () => void;
  children?: ReactNode;
}

interface PresentedSheetProps extends SheetContentProps {
  isOpen: boolean;
  onDismissed: (isUserInitiated: boolean) => void;
}

/** One presentation of a sheet: it presents on mount and dismisses when `isOpen` turns false. */
export function PresentedSheet({
  isOpen,
  layout = 'content',
  footer,
  isDismissible = true,
  onPresented,
  onDismissed,
  children,
  ...headerProps
}: PresentedSheetProps): ReactElement {
  const sheetRef = useRef<TrueSheet>(null);
  const isDismissRequestedRef = useRef(false);
  const [isPresented, setIsPresented] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState(({ height }) => height);

  useEffect(() => {
    void sheetRef.current?.present();
  }, []);

  // The native sheet ignores a dismissal that arrives while it is still presenting.
  useEffect(() => {
    if (isPresented && !isOpen && !isDismissRequestedRef.current) {
      isDismissRequestedRef.current = true;
      void sheetRef.current?.dismiss();
    }
  }, [isPresented, isOpen]);

  const isTall = layout !== 'content';
  const footerOverlap = isTall && footer ? Math.max(footerHeight - insets.bottom, 0) : 0;
  const maxBodyHeight =
    windowHeight -
    insets.top -
    SPACING.xl -
    headerHeight -
    Math.max(keyboardHeight, insets.bottom);

  const header = (
    <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
      <SheetHeader {...headerProps} />
      {isOpen && isPresented && <ToastOutlet style={styles.toast} />}
    </View>
  );
  const floatingFooter = (
    <View
      style={[
        styles.footer,
        styles.floatingFooter,
        { paddingBottom: insets.bottom + SPACING.md },
      ]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </View>
  );

  return (
    <TrueSheet
      ref={sheetRef}
      detents={isTall ? TALL_DETENTS : CONTENT_DETENTS}
      scrollable={isTall}
      dismissible={isDismissible}
      backgroundColor={COLORS.sheet}
      cornerRadius={RADII.sheet}
      grabberOptions={GRABBER_OPTIONS}
      accessibilityOptions={{ paneTitle: headerProps.title }}
      header={header}
      headerStyle={styles.header}
      footer={isTall && footer ? floatingFooter : undefined}
      footerOptions={{ keyboardOffset: -insets.bottom }}
      scrollableOptions={{ keyboardScrollOffset: footerOverlap + SPACING.lg }}
      style={isTall ? styles.tallBody : { maxHeight: maxBodyHeight }}
      // Otherwise Android's Back closes the screen under a sheet that is not dismissible.
      onBackPress={() => true}
      onDidPresent={() => {
        setIsPresented(true);
        onPresented?.();
      }}
      onDidDismiss={() => onDismissed(!isDismissRequestedRef.current)}
    >
      <FooterOverlapContext value={footerOverlap}>
        {layout === 'list' ? (
          children
        ) : (
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: footerOverlap + SPACING.lg },
            ]}
          >
            {children}
          </ScrollView>
        )}
      </FooterOverlapContext>
      {!isTall && Boolean(footer) && <View style={styles.footer}>{footer}</View>}
    </TrueSheet>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  toast: { top: 20 },
  tallBody: { height: '100%' },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  footer: { gap: 10, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.lg },
  floatingFooter: { paddingTop: SPACING.md, backgroundColor: COLORS.sheet },
});
