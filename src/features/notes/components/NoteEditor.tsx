import { LIMITS } from '@couplet/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorText, Text, TextInput } from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/session';

import type { PrivateNoteEditor } from '../hooks/usePrivateNote';

export function NoteEditor({ body, status, setBody }: PrivateNoteEditor): ReactElement {
  const { t } = useTranslation('notes');
  const isOnline = useIsOnline();
  const queuedLabel = isOnline ? t('status.saving') : t('status.savedOnPhone');
  return (
    <View style={styles.editor}>
      <TextInput
        aria-label={t('inputLabel')}
        placeholder={t('placeholder')}
        multiline
        value={body}
        onChangeText={setBody}
        style={styles.input}
      />
      {status === 'tooLong' ? (
        <ErrorText
          message={t('status.tooLong', {
            limit: LIMITS.longTextLength.toLocaleString('en'),
            excessLength: body.length - LIMITS.longTextLength,
          })}
        />
      ) : (
        <Text variant="small" tone="tertiary">
          {status === 'queued'
            ? queuedLabel
            : t(body === '' ? 'status.empty' : 'status.saved')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
  input: {
    flex: 1,
    paddingVertical: SPACING.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
});
