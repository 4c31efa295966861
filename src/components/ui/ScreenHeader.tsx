import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  backVariant?: 'back' | 'close';
  onBack?: () => void;
  /** Takes the position of the title and subtitle. */
  children?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  actions,
  backVariant = 'back',
  onBack = navigateBack,
  children,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={backVariant === 'back' ? ChevronLeft : X}
        label={t(`actions.${backVariant}`)}
        onPress={() => onBack()}
      />
      <View style={[styles.titles, styles.titlesAfterButton]}>
        {Boolean(title) && (
          <Text role="heading" variant="label" numberOfLines={1}>
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {children}
      </View>
      {actions}
    </View>
  );
}

/** The header of a tab's root screen. */
export function LargeTitleHeader({
  title,
  actions,
}: {
  title: string;
  actions?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="title"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.titles}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 64,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  titlesAfterButton: { marginLeft: SPACING.xs },
});
