import type { MediaFile, MediaKind } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useSession } from '@/lib/session';

import { pickAudio, pickImage } from '../services/importMedia';

export interface MediaPicker {
  openPicker: () => void;
  isImporting: boolean;
}

/** Opens the system picker and validates the file. A refused file is explained in a toast. */
export function useMediaPicker(
  kind: MediaKind,
  onPicked: (file: MediaFile) => void
): MediaPicker {
  const { t } = useTranslation('media');
  const session = useSession();
  const { mutate, isPending } = useMutation({
    mutationFn: () => (kind === 'audio' ? pickAudio(session) : pickImage(session)),
    onSuccess: (result) => {
      if (result.status === 'imported') {
        onPicked(result.file);
      } else if (result.status === 'refused') {
        showToast({ message: result.message, tone: 'error' });
      }
    },
    onError: () => showToast({ message: t('import.failed'), tone: 'error' }),
  });
  return { openPicker: () => mutate(), isImporting: isPending };
}
