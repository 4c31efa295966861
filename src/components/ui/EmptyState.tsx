import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, RADII, SPACING } from '@/constants/theme';

import { Text } from './Text';
import { useIsCompactWidth } from './useIsCompactWidth';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Takes the icon's position. */
  illustration?: ReactNode;
  /** Buttons, stacked under the message. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({
  title,
  message,
  icon: Icon,
  illustration,
  children,
  style,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsCompactWidth();
  return (
    <View style={[styles.container, isCompact && styles.compactContainer, style]}>
      {Icon && (
        <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
          <Icon
            size={isCompact ? 24 : 30}
            strokeWidth={1.75}
            color={COLORS.textSecondary}
          />
        </View>
      )}
      {illustration}
      <View style={styles.text}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondary" align="center">
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: COLORS.fill,
  },
  compactContainer: { gap: SPACING.lg, padding: SPACING.lg },
  compactIconCircle: { width: 56, height: 56 },
  text: { width: '100%', maxWidth: 300, gap: SPACING.sm },
  actions: { width: '100%', maxWidth: 240, gap: 10 },
});
