import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from '../Text';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  /** Uses the smaller title, for menus and for headers with `headerLeading`. */
  isHeaderCompact?: boolean;
  headerLeading?: ReactNode;
  headerAction?: ReactNode;
}

export function SheetHeader({
  title,
  subtitle,
  isHeaderCompact = false,
  headerLeading,
  headerAction,
}: SheetHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {headerLeading}
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={isHeaderCompact ? 'subheading' : 'heading'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            variant={isHeaderCompact ? 'small' : 'body'}
            tone="secondary"
            numberOfLines={3}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 28,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1, gap: 2 },
});
