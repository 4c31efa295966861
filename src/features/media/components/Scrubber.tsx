import type { MediaAsset } from '@couplet/domain';
import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { COLORS, SIZES, withOpacity } from '@/constants/theme';
import { formatDuration } from '@/lib/media';
import { useSession } from '@/lib/session';

import { usePlayback } from '../hooks/usePlayback';
import type { Loop } from '../services/loops';
import { getPlayer } from '../services/MediaPlayer';
import { Waveform } from './Waveform';

export const SKIP_SECONDS = 5;
/** A drag scrubs once it is this far sideways, so that vertical drags still scroll. */
const DRAG_THRESHOLD = 6;

function getLoopStyle(
  loop: Exclude<Loop, { status: 'off' }>,
  positionSeconds: number,
  durationSeconds: number
): ViewStyle {
  const endSeconds = loop.status === 'on' ? loop.endSeconds : positionSeconds;
  return {
    left: `${(Math.min(loop.startSeconds, endSeconds) / durationSeconds) * 100}%`,
    width: `${(Math.abs(endSeconds - loop.startSeconds) / durationSeconds) * 100}%`,
  };
}

/** The waveform as a slider: a tap or a drag seeks. It also draws the loop. */
export function Scrubber({
  asset,
  height,
}: {
  asset: MediaAsset;
  height: number;
}): ReactElement {
  const { t } = useTranslation('media');
  const player = getPlayer(useSession());
  const { positionSeconds, loop } = usePlayback(asset, (playback) => playback);
  const [width, setWidth] = useState(1);
  const durationSeconds = asset.durationSeconds || 1;

  const seekToTouch = ({ x }: { x: number }): void =>
    player.seek(asset, clamp(x / width, 0, 1) * durationSeconds);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(seekToTouch),
    Gesture.Tap().runOnJS(true).onStart(seekToTouch)
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.ceil(durationSeconds)}
        aria-valuenow={Math.floor(positionSeconds)}
        aria-valuetext={t('player.positionValue', {
          position: formatDuration(positionSeconds),
          duration: formatDuration(durationSeconds),
        })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          player.skip(
            asset,
            nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS
          )
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.target}
      >
        <Waveform
          levels={asset.waveform}
          progress={positionSeconds / durationSeconds}
          height={height}
        />
        {loop.status !== 'off' && (
          <View
            style={[
              styles.loop,
              { height: height + 6 },
              getLoopStyle(loop, positionSeconds, durationSeconds),
            ]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  loop: {
    position: 'absolute',
    pointerEvents: 'none',
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderRadius: 4,
    borderColor: COLORS.accent,
    backgroundColor: withOpacity(COLORS.accent, 0.16),
  },
});
