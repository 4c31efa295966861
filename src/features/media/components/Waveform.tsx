import { resampleLevels } from '@couplet/domain';
import { clamp } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLORS, RADII, withOpacity } from '@/constants/theme';

import { BAR_PITCH, BAR_WIDTH, buildBarsPath } from './waveformPath';

interface WaveformProps {
  /** Without levels, a plain progress bar is drawn. */
  levels: readonly number[] | null;
  /** From 0 to 1. */
  progress: number;
  height: number;
  color?: string;
}

export function Waveform({
  levels,
  progress,
  height,
  color = COLORS.text,
}: WaveformProps): ReactElement {
  const [width, setWidth] = useState(0);
  const bars = useMemo(
    () => levels && resampleLevels(levels, Math.floor(width / BAR_PITCH)),
    [levels, width]
  );
  const fraction = clamp(progress, 0, 1);
  const playedCount = Math.round(fraction * (bars?.length ?? 0));
  const unplayedColor = withOpacity(color, 0.28);

  return (
    <View
      aria-hidden
      style={[styles.container, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {bars ? (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path
            d={buildBarsPath(bars.slice(0, playedCount), height)}
            stroke={color}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
          <Path
            d={buildBarsPath(bars.slice(playedCount), height, playedCount)}
            stroke={unplayedColor}
            strokeWidth={BAR_WIDTH}
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <View style={[styles.bar, { backgroundColor: unplayedColor }]}>
          <View
            style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: color }]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center', pointerEvents: 'none' },
  bar: { height: 4, borderRadius: RADII.full },
});
