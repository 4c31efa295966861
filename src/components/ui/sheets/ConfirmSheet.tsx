import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';
import { ErrorText } from '../ErrorText';
import { Text } from '../Text';
import { Sheet, type SheetControlProps } from './Sheet';
import { useSheetSubmission } from './useSheetSubmission';

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** May return a promise. The sheet closes when it resolves and shows the error if it rejects. */
  onConfirm: () => unknown;
  /** Called after the dismissal that follows a successful `onConfirm`. */
  onCompleted?: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onCompleted,
  onDismissed,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const submission = useSheetSubmission(onConfirm, sheetProps.onClose);

  function handleDismissed(): void {
    submission.reset();
    onDismissed?.();
    if (submission.isSuccess) {
      onCompleted?.();
    }
  }

  return (
    <Sheet
      {...sheetProps}
      isDismissible={!submission.isPending}
      onDismissed={handleDismissed}
      footer={
        <>
          <ErrorText message={submission.errorMessage} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={submission.isPending}
            isDisabled={isConfirmDisabled}
            onPress={() => submission.submit()}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="outline"
            isDisabled={submission.isPending}
            onPress={() => sheetProps.onClose()}
          />
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
      {children}
    </Sheet>
  );
}
