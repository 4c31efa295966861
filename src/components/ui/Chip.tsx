import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { COLORS, RADII, SIZES, SPACING, TONE_COLORS } from '@/constants/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** Makes the chip a checkbox. Pass `role="radio"` as well for a single choice. */
  isSelected?: boolean;
  variant?: 'filled' | 'outline';
  icon?: LucideIcon;
}

export function Chip({
  label,
  isSelected,
  variant = 'filled',
  icon: Icon,
  style,
  ...touchableProps
}: ChipProps): ReactElement {
  const tone = isSelected ? 'inverse' : 'primary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      label={label}
      aria-checked={isSelected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.surface, isSelected ? styles.selected : styles[variant]]}>
        {Icon && <Icon size={SIZES.iconSmall} color={TONE_COLORS[tone]} />}
        <Text
          variant="control"
          weight="medium"
          tone={tone}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipListProps {
  /** The accessible name of the group. */
  label?: string;
  children: ReactNode;
}

/** One scrolling row. It supplies its own gutter, so its parent has no horizontal padding. */
export function ChipRow({ label, children }: ChipListProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Wraps its chips onto as many rows as they need. */
export function ChipGroup({ label, children }: ChipListProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 35,
    paddingHorizontal: 15,
    borderRadius: RADII.full,
  },
  filled: { backgroundColor: COLORS.fill },
  outline: { paddingHorizontal: 14, borderWidth: 1, borderColor: COLORS.borderStrong },
  selected: { backgroundColor: COLORS.text },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
