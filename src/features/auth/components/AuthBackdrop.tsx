import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { COLORS, getWriterColor } from '@/constants/theme';

const GRADIENTS = [
  {
    id: 'topRight',
    color: COLORS.accent,
    opacity: 0.24,
    bounds: { x: '-12%', y: '-36%', width: '200%', height: '80%' },
  },
  {
    id: 'left',
    color: getWriterColor(2),
    opacity: 0.16,
    bounds: { x: '-80%', y: '-4%', width: '160%', height: '64%' },
  },
];

/** Each gradient fills its own rectangle, which stretches the circle into an ellipse. */
export function AuthBackdrop(): ReactElement {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg width="100%" height="100%">
        <Defs>
          {GRADIENTS.map(({ id, color, opacity }) => (
            <RadialGradient key={id} id={id} cx="50%" cy="50%" r="50%">
              <Stop offset={0} stopColor={color} stopOpacity={opacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map(({ id, bounds }) => (
          <Rect key={id} {...bounds} fill={`url(#${id})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
