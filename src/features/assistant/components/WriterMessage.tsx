import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';

export function WriterMessage({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('assistant');
  return (
    <View style={styles.bubble}>
      <Text
        selectable
        variant="input"
        tone="inverse"
        aria-label={t('yourMessage', { text })}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: 20,
    borderBottomRightRadius: 6,
    backgroundColor: COLORS.text,
  },
});
