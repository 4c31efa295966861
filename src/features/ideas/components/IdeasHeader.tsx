import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SectionHeader, Text, Touchable } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';

interface IdeasHeaderProps {
  ideaCount: number;
  /** Filters the list that "See all" opens. */
  query?: string;
}

export function IdeasHeader({ ideaCount, query }: IdeasHeaderProps): ReactElement {
  const { t } = useTranslation('ideas');
  return (
    <SectionHeader
      title={t('title')}
      style={styles.header}
      action={
        <Touchable
          style={styles.link}
          onPress={() =>
            router.navigate({ pathname: '/ideas', params: query ? { query } : {} })
          }
        >
          <Text variant="small" weight="medium" tone="secondary">
            {t('seeAll', { count: ideaCount })}
          </Text>
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.gutter },
  link: { justifyContent: 'center', minHeight: SIZES.touchTarget },
});
