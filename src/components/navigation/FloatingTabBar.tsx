import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, GlassSurface, IconButton, Text, Touchable } from '@/components/ui';
import {
  COLORS,
  RADII,
  SIZES,
  SPACING,
  TONE_COLORS,
  withOpacity,
} from '@/constants/theme';

import { useTabBarOffset } from './tabBarInsets';

const FADE_COLORS = [
  withOpacity(COLORS.background, 0),
  withOpacity(COLORS.background, 0.9),
] as const;

export interface TabBarItem {
  key: string;
  label: string;
  icon: LucideIcon;
  badgeCount?: number;
}

interface TabProps {
  item: TabBarItem;
  isActive: boolean;
  onPress: () => void;
}

function Tab({ item, isActive, onPress }: TabProps): ReactElement {
  const { t } = useTranslation('navigation');
  const { label, icon: Icon, badgeCount = 0 } = item;
  const tone = isActive ? 'primary' : 'secondary';
  return (
    <Touchable
      role="tab"
      label={badgeCount > 0 ? t('tabWithBadge', { label, count: badgeCount }) : label}
      aria-selected={isActive}
      style={[styles.tab, isActive && styles.activeTab]}
      onPress={onPress}
    >
      <View>
        <Icon size={22} color={TONE_COLORS[tone]} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="caption" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Touchable>
  );
}

interface FloatingTabBarProps {
  items: readonly TabBarItem[];
  activeKey: string;
  onSelect: (key: string) => void;
  trailingAction?: { label: string; icon: LucideIcon; onPress: () => void };
}

export function FloatingTabBar({
  items,
  activeKey,
  onSelect,
  trailingAction,
}: FloatingTabBarProps): ReactElement {
  const bottomOffset = useTabBarOffset();
  return (
    <View style={[styles.container, { paddingBottom: bottomOffset }]}>
      <LinearGradient colors={FADE_COLORS} style={styles.fade} />
      <GlassSurface role="tablist" style={styles.bar}>
        {items.map((item) => (
          <Tab
            key={item.key}
            item={item}
            isActive={item.key === activeKey}
            onPress={() => onSelect(item.key)}
          />
        ))}
      </GlassSurface>
      {trailingAction && (
        <IconButton variant="primary" size={SIZES.tabBar} {...trailingAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    paddingTop: SPACING.lg,
    paddingHorizontal: SPACING.gutter,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  bar: {
    flex: 1,
    flexDirection: 'row',
    maxWidth: 420,
    height: SIZES.tabBar,
    padding: SPACING.xs,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
  },
  activeTab: { backgroundColor: withOpacity(COLORS.text, 0.16) },
  badge: { position: 'absolute', top: -4, left: 15 },
});
