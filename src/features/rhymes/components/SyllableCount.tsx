import { countSyllables } from '@couplet/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import { useToolSetting } from '../stores/toolSettings';

export const SyllableCount = memo(function SyllableCount({
  text,
}: {
  text: string;
}): ReactElement | null {
  const { t } = useTranslation('rhymes');
  const count = useToolSetting('showsSyllableCounts') ? countSyllables(text) : 0;
  if (count === 0) return null;

  return (
    <Text
      role="img"
      aria-label={t('syllableCount', { count })}
      variant="caption"
      tone="tertiary"
      isTabular
      maxFontSizeMultiplier={1.3}
      style={styles.count}
    >
      {count}
    </Text>
  );
});

const styles = StyleSheet.create({
  count: { alignSelf: 'flex-end', marginRight: SPACING.gutter - 2 },
});
