import type { MediaAsset } from '@couplet/domain';
import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton, Text } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';
import { useImageUri } from '@/features/media';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DISMISS_DISTANCE = 120;

interface ImageViewerProps {
  asset: MediaAsset;
  caption: string;
  onClose: () => void;
}

/** Full screen, with pinch and double-tap zoom. Dragging the unzoomed image away closes it. */
export function ImageViewer({ asset, caption, onClose }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const uri = useImageUri(asset);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const settleOffsets = (targetScale: number): void => {
    'worklet';
    const maxX = ((targetScale - 1) * width) / 2;
    const maxY = ((targetScale - 1) * height) / 2;
    offsetX.set(withSpring(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withSpring(clamp(offsetY.get(), -maxY, maxY)));
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))
    )
    .onEnd(() => settleOffsets(scale.get()));
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationY }) => {
      if (scale.get() === 1 && Math.abs(translationY) > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        settleOffsets(scale.get());
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withSpring(targetScale));
      settleOffsets(targetScale);
    });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={caption}
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
          <Animated.View style={[styles.image, zoomStyle]}>
            <Image
              accessible
              accessibilityLabel={asset.name}
              source={uri}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.image}
            />
          </Animated.View>
        </GestureDetector>
        <View style={[styles.bar, { paddingTop: insets.top + SPACING.sm }]}>
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
          <Text variant="label" numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.background },
  image: { flex: 1 },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
    backgroundColor: COLORS.scrim,
  },
  caption: { flex: 1 },
});
