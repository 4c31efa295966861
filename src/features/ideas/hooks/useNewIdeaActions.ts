import FileMusic from 'lucide-react-native/icons/file-music';
import Mic from 'lucide-react-native/icons/mic';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { useMediaPicker } from '@/features/media';
import { useSession } from '@/lib/session';

import { openCapture, showIdeaSaved } from '../services/ideaActions';
import { createAudioIdea } from '../services/ideas';

/** The ways to add an idea, for an action sheet. */
export function useNewIdeaActions(): SheetAction[] {
  const { t } = useTranslation('ideas');
  const session = useSession();
  const { openPicker, isImporting } = useMediaPicker('audio', (file) =>
    showIdeaSaved(createAudioIdea(session, file))
  );
  return [
    { label: t('add.record'), icon: Mic, onPress: () => openCapture('audio') },
    { label: t('add.write'), icon: PenLine, onPress: () => openCapture('lyric') },
    {
      label: t('add.import'),
      icon: FileMusic,
      isDisabled: isImporting,
      onPress: openPicker,
    },
  ];
}
