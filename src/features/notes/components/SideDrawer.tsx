import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInRight,
  SlideOutRight,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, RADII, SPACING } from '@/constants/theme';

interface SideDrawerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Slides in over its parent when mounted. The scrim, a swipe and Android's back close it. */
export function SideDrawer({ label, onClose, children }: SideDrawerProps): ReactElement {
  const { t } = useTranslation('notes');
  const insets = useSafeAreaInsets();
  const swipeRight = Gesture.Fling()
    .direction(Directions.RIGHT)
    .runOnJS(true)
    .onStart(onClose);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={t('backToSong')}
          onPress={onClose}
          style={styles.fill}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        entering={SlideInRight.springify()}
        exiting={SlideOutRight}
        style={styles.panel}
      >
        <GestureDetector gesture={swipeRight}>
          <View collapsable={false} style={styles.fill}>
            <KeyboardAvoidingView
              behavior="padding"
              keyboardVerticalOffset={-insets.bottom}
              style={styles.fill}
            >
              <View
                style={[
                  styles.content,
                  { paddingTop: insets.top, paddingBottom: insets.bottom },
                ]}
              >
                {children}
              </View>
            </KeyboardAvoidingView>
          </View>
        </GestureDetector>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: COLORS.scrim },
  panel: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '86%',
    maxWidth: 420,
    borderTopLeftRadius: RADII.sheet,
    borderBottomLeftRadius: RADII.sheet,
    backgroundColor: COLORS.sheet,
  },
  fill: { flex: 1 },
  content: { flex: 1, paddingHorizontal: SPACING.gutter },
});
