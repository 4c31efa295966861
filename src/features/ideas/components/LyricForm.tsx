import { LIMITS } from '@couplet/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorText, FormScrollView, Text, TextInput } from '@/components/ui';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useSession } from '@/lib/session';

import { readDraft, removeDraft, writeDraft } from '../services/drafts';

interface LyricFormProps {
  draftId: string;
  /** Shown when there is no draft. */
  initialText?: string;
  submitLabel: string;
  /** Receives the trimmed text, and must store it before it returns. */
  onSubmit: (text: string) => void;
  /** Adds a button that discards the draft. */
  onDiscard?: () => void;
}

/** Writes each keystroke to storage, so leaving the screen or the app loses nothing. */
export function LyricForm({
  draftId,
  initialText = '',
  submitLabel,
  onSubmit,
  onDiscard,
}: LyricFormProps): ReactElement {
  const { t } = useTranslation('ideas');
  const session = useSession();
  const [text, setText] = useState(() => readDraft(session, draftId) ?? initialText);
  const trimmedText = text.trim();
  const excessLength = trimmedText.length - LIMITS.longTextLength;

  function changeText(changedText: string): void {
    writeDraft(session, draftId, changedText);
    setText(changedText);
  }

  function submitDraft(): void {
    onSubmit(trimmedText);
    removeDraft(session, draftId);
    // The screen stays on display while it closes, and a second tap must not save again.
    setText('');
  }

  function discardDraft(): void {
    removeDraft(session, draftId);
    onDiscard?.();
  }

  const footer = (
    <>
      {excessLength > 0 ? (
        <ErrorText
          message={t('form.tooLong', {
            limit: LIMITS.longTextLength.toLocaleString('en'),
            excessLength: excessLength.toLocaleString('en'),
          })}
        />
      ) : (
        <Text variant="small" tone="tertiary" align="center">
          {t('form.draftKept')}
        </Text>
      )}
      <View style={styles.buttons}>
        {onDiscard && (
          <Button
            variant="secondary"
            label={t('form.discard')}
            style={styles.button}
            onPress={discardDraft}
          />
        )}
        <Button
          label={submitLabel}
          isDisabled={trimmedText === '' || excessLength > 0}
          style={styles.button}
          onPress={submitDraft}
        />
      </View>
    </>
  );

  return (
    <FormScrollView footer={footer}>
      <TextInput
        autoFocus
        multiline
        scrollEnabled={false}
        aria-label={t('form.label')}
        placeholder={t('form.placeholder')}
        value={text}
        style={styles.input}
        onChangeText={changeText}
      />
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.lyric,
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
