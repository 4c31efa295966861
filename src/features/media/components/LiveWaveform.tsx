import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { COLORS } from '@/constants/theme';

import { BAR_PITCH, BAR_WIDTH, buildBarsPath } from './waveformPath';

/** The playhead's distance from the left edge, as a fraction of the width. */
const PLAYHEAD_FRACTION = 0.62;

interface LiveWaveformProps {
  /** Oldest first. The newest is drawn at the playhead. */
  levels: readonly number[];
  isRecording: boolean;
}

export function LiveWaveform({ levels, isRecording }: LiveWaveformProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const barCount = Math.floor((width * PLAYHEAD_FRACTION) / BAR_PITCH);
  const playheadX = (barCount + 0.5) * BAR_PITCH;
  const dottedLine = {
    y1: height / 2,
    y2: height / 2,
    stroke: COLORS.borderStrong,
    strokeWidth: 2,
    strokeDasharray: '2 3',
  };
  const firstBarIndex = barCount - levels.length;

  return (
    <View
      aria-hidden
      style={styles.container}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Line x1={0} x2={Math.max(firstBarIndex, 0) * BAR_PITCH} {...dottedLine} />
        <Line x1={playheadX} x2={width} {...dottedLine} />
        <Path
          d={buildBarsPath(levels, height * 0.9, firstBarIndex)}
          transform={`translate(0 ${height * 0.05})`}
          stroke={COLORS.text}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
        <Line
          x1={playheadX}
          x2={playheadX}
          y1={0}
          y2={height}
          stroke={isRecording ? COLORS.error : COLORS.textTertiary}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 80, maxHeight: 190 },
});
