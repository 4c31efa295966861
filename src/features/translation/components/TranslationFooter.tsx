import type { LanguageTag } from '@couplet/domain';
import { partition } from 'es-toolkit';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/session';

import type { Generation } from '../hooks/useGeneration';
import { getLanguageName } from '../services/languageLabels';
import type { TranslationPreview } from '../services/previews';

interface TranslationFooterProps {
  previews: TranslationPreview[];
  generation: Generation;
  isSharing: boolean;
  onShare: (languages: LanguageTag[]) => void;
}

function joinLanguageNames(previews: TranslationPreview[]): string {
  return previews.map(({ language }) => getLanguageName(language)).join(', ');
}

/** The PDF holds the complete languages, so a failed one does not hold back the others. */
export function TranslationFooter({
  previews,
  generation: { stateByLanguage, generate },
  isSharing,
  onShare,
}: TranslationFooterProps): ReactElement {
  const { t } = useTranslation('translation');
  const isOnline = useIsOnline();
  const [incomplete, complete] = partition(
    previews,
    (preview) => preview.pendingLineCount > 0
  );
  const idleLanguages = incomplete
    .map(({ language }) => language)
    .filter((language) => stateByLanguage[language]?.status !== 'running');

  function getHint(): string {
    if (!isOnline) {
      return t('footer.offlineHint');
    }
    if (incomplete.length === 0) {
      const flagged = previews.filter(({ hasOutdatedEdits }) => hasOutdatedEdits);
      return flagged.length > 0
        ? t('footer.reviewHint', { languages: joinLanguageNames(flagged) })
        : t('footer.editHint');
    }
    // The progress rows, which give the cause, can be scrolled out of view.
    const failed = incomplete.filter(
      ({ language }) => stateByLanguage[language]?.status === 'failed'
    );
    if (failed.length > 0) {
      return t('footer.failedHint', { languages: joinLanguageNames(failed) });
    }
    return complete.length > 0
      ? t('footer.partialHint', { languages: joinLanguageNames(incomplete) })
      : t('footer.generateHint');
  }

  return (
    <>
      <Text variant="small" tone="secondary" align="center">
        {getHint()}
      </Text>
      <View style={styles.buttons}>
        {complete.length > 0 && (
          <Button
            icon={incomplete.length === 0 ? Share : undefined}
            variant={incomplete.length === 0 ? 'primary' : 'secondary'}
            label={t('footer.share')}
            isLoading={isSharing}
            isDisabled={!isOnline}
            style={styles.button}
            onPress={() => onShare(complete.map(({ language }) => language))}
          />
        )}
        {incomplete.length > 0 && (
          <Button
            label={t('footer.generate')}
            isLoading={idleLanguages.length === 0}
            isDisabled={!isOnline}
            style={styles.button}
            onPress={() => idleLanguages.forEach((language) => generate(language))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
