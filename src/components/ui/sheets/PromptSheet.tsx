import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';

import { Button } from '../Button';
import { TextField } from '../TextField';
import { Sheet, type SheetControlProps } from './Sheet';
import { useSheetSubmission } from './useSheetSubmission';

interface PromptSheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** The field's accessible name and default placeholder. */
  label: string;
  submitLabel: string;
  characterLimit?: number;
  initialValue?: string;
  isOptional?: boolean;
  hint?: string;
  prefix?: string;
  inputProps?: TextInputProps;
  /** Returns the message for an invalid `text`. */
  validate?: (text: string) => string | undefined;
  /**
   * Receives the trimmed text and may return a promise. The sheet closes when it resolves and
   * shows the error if it rejects.
   */
  onSubmit: (text: string) => unknown;
  /** Called after the dismissal that follows a successful `onSubmit`. */
  onCompleted?: () => void;
}

/** Keeps unsubmitted text across a dismissal, until it reopens with another `initialValue`. */
export function PromptSheet({
  label,
  submitLabel,
  characterLimit,
  initialValue = '',
  isOptional = false,
  hint,
  prefix,
  inputProps,
  validate,
  onSubmit,
  onCompleted,
  onDismissed,
  ...sheetProps
}: PromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState<{ text: string; initialValue: string } | null>(null);
  const [validationMessage, setValidationMessage] = useState<string>();
  const [wasOpen, setWasOpen] = useState(sheetProps.isOpen);
  const submission = useSheetSubmission(onSubmit, sheetProps.onClose);

  if (sheetProps.isOpen !== wasOpen) {
    setWasOpen(sheetProps.isOpen);
    if (sheetProps.isOpen && draft?.initialValue !== initialValue) {
      setDraft(null);
    }
  }

  const text = draft?.text ?? initialValue;
  const trimmedText = text.trim();
  const isTooLong = characterLimit !== undefined && trimmedText.length > characterLimit;
  const canSubmit = !isTooLong && (isOptional || trimmedText !== '');
  const lengthMessage = isTooLong
    ? t('validation.max.text', { limit: characterLimit })
    : undefined;

  function handleChangeText(changedText: string): void {
    setDraft({ text: changedText, initialValue });
    setValidationMessage(undefined);
    if (submission.errorMessage) {
      submission.reset();
    }
  }

  function handleSubmit(): void {
    if (!canSubmit) {
      return;
    }
    const message = validate?.(trimmedText);
    setValidationMessage(message);
    if (!message) {
      submission.submit(trimmedText);
    }
  }

  function handleDismissed(): void {
    submission.reset();
    setValidationMessage(undefined);
    onDismissed?.();
    if (submission.isSuccess) {
      setDraft(null);
      onCompleted?.();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isDismissible={!submission.isPending}
      onPresented={() => inputRef.current?.focus()}
      onDismissed={handleDismissed}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isPending}
          isDisabled={!canSubmit}
          onPress={handleSubmit}
        />
      }
    >
      <TextField
        ref={inputRef}
        label={label}
        isLabelHidden
        value={text}
        hint={hint}
        prefix={prefix}
        characterLimit={characterLimit}
        error={lengthMessage ?? validationMessage ?? submission.errorMessage}
        returnKeyType={inputProps?.multiline ? 'default' : 'done'}
        submitBehavior={inputProps?.multiline ? 'newline' : 'submit'}
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        {...inputProps}
      />
    </Sheet>
  );
}
