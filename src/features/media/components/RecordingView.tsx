import { LIMITS } from '@couplet/domain';
import { useKeepAwake } from 'expo-keep-awake';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button, EmptyState, Text } from '@/components/ui';
import { COLORS, RADII, SPACING } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';
import { formatDuration } from '@/lib/media';

import type { RecorderControls } from '../hooks/useRecorder';
import type { Recorder } from '../services/Recorder';
import { LiveWaveform } from './LiveWaveform';
import { RecordingControls } from './RecordingControls';

/** The remaining time is counted down from here. */
const COUNTDOWN_SECONDS = 60;

/** A separate component, because it renders on every level reading. */
function RecordingMeter({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation('media');
  const state = useStore(recorder.store);
  const { elapsedSeconds, recentLevels } =
    'elapsedSeconds' in state ? state : { elapsedSeconds: 0, recentLevels: [] };
  const isRecording = state.status === 'recording';
  const remainingSeconds = Math.max(
    Math.ceil(LIMITS.recordingSeconds - elapsedSeconds),
    0
  );
  const isNearLimit = remainingSeconds <= COUNTDOWN_SECONDS;

  return (
    <>
      <View style={styles.readout}>
        <View aria-live="polite" style={styles.status}>
          {isRecording && <View style={styles.dot} />}
          <Text variant="overline" tone={isRecording ? 'error' : 'secondary'}>
            {t(`recorder.status.${state.status}`)}
          </Text>
        </View>
        <Text
          role="timer"
          weight="bold"
          isTabular
          maxFontSizeMultiplier={1.2}
          style={styles.timer}
        >
          {formatDuration(elapsedSeconds)}
        </Text>
        {state.status === 'failed' ? (
          <Text role="alert" variant="small" tone="error" align="center">
            {t(`recorder.failure.${state.reason}`)}
          </Text>
        ) : (
          <Text variant="small" tone={isNearLimit ? 'warning' : 'secondary'} isTabular>
            {isNearLimit
              ? t('recorder.remaining', { time: formatDuration(remainingSeconds) })
              : t('recorder.limit', { minutes: LIMITS.recordingSeconds / 60 })}
          </Text>
        )}
      </View>
      <LiveWaveform levels={recentLevels} isRecording={isRecording} />
    </>
  );
}

interface RecordingViewProps {
  controls: RecorderControls;
  /** Says where the recording goes. */
  hint: string;
  /** Further buttons for when the microphone permission is denied. */
  permissionAlternatives?: ReactNode;
  onDiscarded?: () => void;
}

/** Fills its parent, and keeps the screen on: locking the phone would end the recording. */
export function RecordingView({
  controls,
  hint,
  permissionAlternatives,
  onDiscarded,
}: RecordingViewProps): ReactElement {
  const { t } = useTranslation('media');
  const { openSystemSettings } = useDependencies();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (controls.status === 'permissionDenied') {
    return (
      <EmptyState
        icon={MicOff}
        title={t('permission.title')}
        message={t('permission.message')}
      >
        <Button
          role="link"
          label={t('permission.openSettings')}
          onPress={() => void openSystemSettings()}
        />
        {permissionAlternatives}
      </EmptyState>
    );
  }
  return (
    <View style={styles.container}>
      <RecordingMeter recorder={controls.recorder} />
      <View style={styles.footer}>
        <RecordingControls controls={controls} onDiscarded={onDiscarded} />
        <Text variant="small" tone="secondary" align="center">
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  readout: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: SPACING.xl },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADII.full, backgroundColor: COLORS.error },
  timer: { fontSize: 68, lineHeight: 78, letterSpacing: -2 },
  footer: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
});
