import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, IconButton, Touchable } from '@/components/ui';
import { COLORS, RADII, SPACING } from '@/constants/theme';

import type { RecorderControls } from '../hooks/useRecorder';

const SIDE_BUTTON_SIZE = 56;

interface RecordingControlsProps {
  controls: RecorderControls;
  onDiscarded?: () => void;
}

export function RecordingControls({
  controls: { status, recorder, start },
  onDiscarded,
}: RecordingControlsProps): ReactElement {
  const { t } = useTranslation('media');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isActive = status === 'recording' || status === 'paused';
  const isPaused = status === 'paused';

  function requestDiscard(): void {
    recorder.pause();
    setIsConfirmingDiscard(true);
  }

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon={Trash}
          size={SIDE_BUTTON_SIZE}
          label={t('recorder.discard')}
          isDisabled={!isActive}
          onPress={requestDiscard}
        />
        <Touchable
          label={t(isActive ? 'recorder.stop' : 'recorder.start')}
          isDisabled={status === 'starting' || status === 'saving'}
          style={styles.mainButton}
          onPress={isActive ? () => void recorder.stop('user') : start}
        >
          <View style={isActive ? styles.stopSymbol : styles.recordSymbol} />
        </Touchable>
        <IconButton
          icon={isPaused ? Mic : Pause}
          size={SIDE_BUTTON_SIZE}
          label={t(isPaused ? 'recorder.resume' : 'recorder.pause')}
          isDisabled={!isActive}
          onPress={() => (isPaused ? recorder.resume() : recorder.pause())}
        />
      </View>
      <ConfirmSheet
        isDestructive
        title={t('recorder.discardTitle')}
        message={t('recorder.discardMessage')}
        confirmLabel={t('recorder.discardConfirm')}
        cancelLabel={t('recorder.discardCancel')}
        isOpen={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={() => recorder.discard()}
        onCompleted={onDiscarded}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxl,
  },
  mainButton: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: COLORS.text,
    borderRadius: RADII.full,
  },
  stopSymbol: {
    width: 34,
    height: 34,
    borderRadius: RADII.sm,
    backgroundColor: COLORS.error,
  },
  recordSymbol: {
    width: 70,
    height: 70,
    borderRadius: RADII.full,
    backgroundColor: COLORS.error,
  },
});
