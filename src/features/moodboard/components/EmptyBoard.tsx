import AudioLines from 'lucide-react-native/icons/audio-lines';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

const ICONS = [ImageIcon, Link, StickyNote, AudioLines];

export function EmptyBoard({ isUncached }: { isUncached: boolean }): ReactElement {
  const { t } = useTranslation('moodboard');
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.icons}>
        {ICONS.map((Icon, index) => (
          <Icon key={index} size={SIZES.icon} color={COLORS.textTertiary} />
        ))}
      </View>
      <Text variant="label" align="center">
        {t(isUncached ? 'board.uncachedTitle' : 'board.emptyTitle')}
      </Text>
      <Text tone="secondary" align="center">
        {t(isUncached ? 'board.uncachedMessage' : 'board.emptyMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: COLORS.borderStrong,
    borderRadius: RADII.card,
  },
  icons: { flexDirection: 'row', gap: SPACING.lg, marginBottom: SPACING.md },
});
