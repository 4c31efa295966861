import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  /** Takes the icon's position, such as an avatar or a cover. */
  leading?: ReactNode;
  /** Follows the value. It must not be a control when the row itself is pressable. */
  trailing?: ReactNode;
  /** Defaults to whether the row is pressable. */
  hasChevron?: boolean;
  isDestructive?: boolean;
}

/** Has no horizontal padding: the ListGroup, sheet or screen around it supplies that. */
export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  style,
  ...touchableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {Icon && (
        <Icon
          size={SIZES.icon}
          color={isDestructive ? COLORS.error : COLORS.textSecondary}
        />
      )}
      {leading}
      <View style={styles.text}>
        <Text
          weight="medium"
          align="left"
          tone={isDestructive ? 'error' : 'primary'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text
          variant="small"
          tone="secondary"
          isTabular
          numberOfLines={1}
          style={styles.value}
        >
          {value}
        </Text>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={COLORS.textTertiary} />}
    </>
  );
  if (!onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <Touchable
      style={[styles.row, touchableProps.isDisabled && styles.disabled, style]}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 50,
    paddingVertical: 10,
  },
  // Dimmed less than other controls, since the subtitle often says why the row is disabled.
  disabled: { opacity: 0.6 },
  text: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
