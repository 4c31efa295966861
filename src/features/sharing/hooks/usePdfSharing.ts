import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/components/ui';
import { useDependencies } from '@/lib/dependencies';
import { sharePdf, type PdfDocument } from '@/lib/pdf';

/** Disable the control while `isSharing`: Android throws when a share sheet is already open. */
export function usePdfSharing(): {
  shareDocument: (pdfDocument: PdfDocument) => void;
  isSharing: boolean;
} {
  const { pdf } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: (pdfDocument: PdfDocument) => sharePdf(pdf, pdfDocument),
    onError: showErrorToast,
  });
  return { shareDocument: mutate, isSharing: isPending };
}
