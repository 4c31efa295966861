import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useId, type ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { COLORS, RADII, SIZES, SPACING, withOpacity } from '@/constants/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import {
  hideToast,
  registerToastOutlet,
  selectOutletToast,
  useToastStore,
  type Toast,
} from './toastStore';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

function ToastCard({ message, tone, action }: Toast): ReactElement {
  const durationMs = action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;

  useEffect(() => {
    const timeout = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timeout);
  }, [durationMs]);

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(200)}
      style={[styles.card, !action && styles.passThrough]}
    >
      {tone === 'success' && <CircleCheck size={SIZES.icon} color={COLORS.success} />}
      {tone === 'error' && <CircleAlert size={SIZES.icon} color={COLORS.error} />}
      {/* A toast with an action blocks touches, so a tap on its message dismisses it. */}
      <Pressable accessible={false} style={styles.message} onPress={hideToast}>
        <Text variant="control" weight="medium">
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="control" tone="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

/** A native sheet covers the root view, so each open sheet mounts an outlet of its own. */
export function ToastOutlet({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement | null {
  const outletId = useId();
  const toast = useToastStore((state) => selectOutletToast(state, outletId));

  useEffect(() => registerToastOutlet(outletId), [outletId]);

  return (
    toast && (
      <View style={[styles.outlet, style]}>
        <ToastCard key={toast.id} {...toast} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: COLORS.fill,
    borderRadius: RADII.card,
    backgroundColor: COLORS.controlSelected,
    boxShadow: `0 6px 20px ${withOpacity(COLORS.background, 0.5)}`,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 15 },
  action: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
