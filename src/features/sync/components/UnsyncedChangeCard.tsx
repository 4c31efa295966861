import { noop } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ConfirmSheet, copyText, Tag, Text } from '@/components/ui';
import { SPACING } from '@/constants/theme';

import type { UnsyncedChange } from '../services/unsyncedChanges';

const TONE_BY_STATUS = {
  pending: 'secondary',
  refused: 'error',
  conflict: 'warning',
} as const;

interface UnsyncedChangeCardProps {
  change: UnsyncedChange;
  projectTitle: string | undefined;
}

export function UnsyncedChangeCard({
  change: { status, text, explanation, discard },
  projectTitle,
}: UnsyncedChangeCardProps): ReactElement {
  const { t } = useTranslation(['sync', 'common']);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasText = text !== '';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Tag label={t(`change.${status}`)} tone={TONE_BY_STATUS[status]} />
        <Text variant="small" tone="secondary" numberOfLines={1} style={styles.title}>
          {projectTitle}
        </Text>
      </View>
      {hasText && (
        <Text variant="lyric" selectable>
          {text}
        </Text>
      )}
      {explanation !== undefined && (
        <Text variant="small" tone="secondary">
          {explanation}
        </Text>
      )}
      <View style={styles.row}>
        {hasText && (
          <Button
            label={t('common:actions.copy')}
            icon={Copy}
            variant="secondary"
            size="small"
            onPress={() => void copyText(text)}
          />
        )}
        {discard && (
          <Button
            label={t(hasText ? 'change.discard' : 'change.dismiss')}
            variant="outline"
            size="small"
            onPress={hasText ? () => setIsConfirmingDiscard(true) : discard}
          />
        )}
      </View>
      <ConfirmSheet
        isOpen={isConfirmingDiscard}
        title={t('change.discardTitle')}
        message={t('change.discardMessage')}
        confirmLabel={t('change.discard')}
        isDestructive
        onClose={() => setIsConfirmingDiscard(false)}
        // Discarding unmounts this card and its sheet, so it waits for the dismissal.
        onConfirm={noop}
        onCompleted={discard}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
