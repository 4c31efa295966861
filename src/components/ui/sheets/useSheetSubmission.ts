import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/lib/i18n';

interface SheetSubmission<Input> {
  submit: (input: Input) => void;
  reset: () => void;
  isPending: boolean;
  isSuccess: boolean;
  errorMessage: string | undefined;
}

/** Runs a sheet's synchronous or asynchronous action, and calls `onSuccess` unless it throws. */
export function useSheetSubmission<Input = void>(
  action: (input: Input) => unknown,
  onSuccess: () => void
): SheetSubmission<Input> {
  const { mutate, reset, isPending, isSuccess, error } = useMutation({
    mutationFn: async (input: Input) => action(input),
    // The action decides what happens offline: it either queues a write or fails.
    networkMode: 'always',
    onSuccess: () => onSuccess(),
  });

  function submit(input: Input): void {
    // After a success the sheet stays pressable until its dismissal ends.
    if (!isPending && !isSuccess) {
      mutate(input);
    }
  }

  return {
    submit,
    reset,
    isPending,
    isSuccess,
    errorMessage: error ? getErrorMessage(error) : undefined,
  };
}
