import type { LanguageTag } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button, ListGroup, ListRow } from '@/components/ui';
import { COLORS, SPACING } from '@/constants/theme';

import type { Generation } from '../hooks/useGeneration';
import { getLanguageName } from '../services/languageLabels';
import type { TranslationPreview } from '../services/previews';

interface GenerationProgressProps {
  previews: TranslationPreview[];
  generation: Generation;
}

/** One row for each language that is running or has failed. */
export function GenerationProgress({
  previews,
  generation: { stateByLanguage, generate },
}: GenerationProgressProps): ReactElement | null {
  const { t } = useTranslation(['translation', 'common']);
  const languages = previews
    .filter(
      ({ language, pendingLineCount }) =>
        pendingLineCount > 0 && stateByLanguage[language]
    )
    .map(({ language }) => language);
  if (languages.length === 0) {
    return null;
  }

  function renderRow(language: LanguageTag): ReactElement {
    const state = stateByLanguage[language];
    const name = getLanguageName(language);
    return state?.status === 'failed' ? (
      <ListRow
        key={language}
        title={name}
        subtitle={state.message}
        trailing={
          <Button
            size="small"
            variant="secondary"
            label={t('common:actions.retry')}
            aria-label={t('progress.retry', { language: name })}
            onPress={() => generate(language)}
          />
        }
      />
    ) : (
      <ListRow
        key={language}
        title={name}
        value={t('progress.running')}
        trailing={<ActivityIndicator aria-hidden color={COLORS.textSecondary} />}
      />
    );
  }

  return (
    <View aria-live="polite" style={styles.container}>
      <ListGroup>{languages.map(renderRow)}</ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.lg },
});
