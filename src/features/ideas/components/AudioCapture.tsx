import type { MediaFile } from '@couplet/domain';
import { useFocusEffect } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, navigateBack, showToast } from '@/components/ui';
import { RecordingView, useRecorder } from '@/features/media';
import { useSession } from '@/lib/session';

import { deleteIdea, showIdeaSaved } from '../services/ideaActions';
import { createAudioIdea } from '../services/ideas';

interface AudioCaptureProps {
  startsOnMount: boolean;
  onWriteInstead: () => void;
}

/** Unmounting while it records saves the recording, and says so. */
export function AudioCapture({
  startsOnMount,
  onWriteInstead,
}: AudioCaptureProps): ReactElement {
  const { t } = useTranslation(['ideas', 'common']);
  const session = useSession();
  const insets = useSafeAreaInsets();
  const isVisibleRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isVisibleRef.current = true;
      return () => {
        isVisibleRef.current = false;
      };
    }, [])
  );

  function saveRecording(file: MediaFile): void {
    const idea = createAudioIdea(session, file);
    if (isVisibleRef.current) {
      navigateBack();
      showIdeaSaved(idea);
    } else {
      // Leaving is not a clear wish to keep the recording, so deleting it takes one tap.
      showToast({
        message: t('capture.recordingSaved'),
        tone: 'success',
        action: {
          label: t('common:actions.delete'),
          onPress: () => deleteIdea(session, idea),
        },
      });
    }
  }

  const controls = useRecorder({ startsOnMount, onRecorded: saveRecording });
  return (
    <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}>
      <RecordingView
        controls={controls}
        hint={t('capture.recordingHint')}
        permissionAlternatives={
          <Button
            variant="secondary"
            icon={PenLine}
            label={t('capture.writeInstead')}
            onPress={onWriteInstead}
          />
        }
      />
    </ScrollView>
  );
}
