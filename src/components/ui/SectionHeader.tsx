import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  variant?: 'subheading' | 'overline';
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  variant = 'subheading',
  action,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles[variant], style]}>
      <Text
        role="heading"
        variant={variant}
        tone={variant === 'overline' ? 'secondary' : 'primary'}
        style={styles.title}
      >
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  subheading: { minHeight: SIZES.touchTarget },
  overline: { minHeight: SPACING.xl },
  title: { flex: 1 },
});
