import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** The width at which the song's three tabs fit at 100% text size. Text grows only beyond it. */
const BASE_WINDOW_WIDTH = 300;
const MAX_FONT_SCALE = 1.3;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** The accessible name of the tab list. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Segments grow from the width of their labels, so that long labels fit a narrow screen. */
export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  label,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { width } = useWindowDimensions();
  const maxFontScale = clamp(width / BASE_WINDOW_WIDTH, 1, MAX_FONT_SCALE);
  return (
    <View role="tablist" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            style={styles.target}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="small"
                weight="semibold"
                tone={isSelected ? 'primary' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.full,
    backgroundColor: COLORS.card,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    height: SIZES.touchTarget,
    paddingVertical: SPACING.xs,
  },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
  },
  selected: { backgroundColor: COLORS.controlSelected },
});
