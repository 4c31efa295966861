import type { MediaFile } from '@couplet/domain';
import { useFocusEffect } from 'expo-router';
import { use, useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { formatDate, formatTime, i18n } from '@/lib/i18n';
import { useSession } from '@/lib/session';

import { Recorder, type RecorderState, type StopReason } from '../services/Recorder';
import { recoverRecordings } from '../services/recordingJournal';
import { NativeRecorderContext } from './NativeRecorderContext';

interface RecorderOptions {
  /** Must store the file before it returns. It also runs after the component has unmounted. */
  onRecorded: (file: MediaFile, stopReason: StopReason) => void;
  startsOnMount?: boolean;
}

export interface RecorderControls {
  status: RecorderState['status'];
  recorder: Recorder;
  start: () => void;
}

/** The view that would show a failure to save is gone, so a toast shows it. */
async function stopWithoutView(recorder: Recorder): Promise<void> {
  const hasShownFailure = recorder.store.getState().status === 'failed';
  await recorder.stop('user');
  const state = recorder.store.getState();
  if (state.status === 'failed' && !hasShownFailure) {
    const key = state.reason === 'empty' ? 'nothingRecorded' : 'failure.notSaved';
    showToast({ message: i18n.t(`recorder.${key}`, { ns: 'media' }), tone: 'error' });
  }
}

/** Leaving the screen, backgrounding, a call and the time limit all save what was recorded. */
export function useRecorder({
  onRecorded,
  startsOnMount = false,
}: RecorderOptions): RecorderControls {
  const session = useSession();
  const nativeRecorder = use(NativeRecorderContext);
  if (!nativeRecorder) {
    throw new Error('useRecorder was called outside MediaProvider');
  }
  const recorder = useMemo(
    () => new Recorder(session, nativeRecorder),
    [nativeRecorder, session]
  );
  const status = useStore(recorder.store, (state) => state.status);

  function start(): void {
    const now = Date.now();
    playHaptic('impact');
    void recorder.start({
      name: i18n.t('defaultName.recording', {
        ns: 'media',
        date: formatDate(now),
        time: formatTime(now),
      }),
      onRecorded: (file, stopReason) => {
        onRecorded(file, stopReason);
        playHaptic('success');
        if (stopReason !== 'user') {
          showToast({
            message: i18n.t(`recorder.stopped.${stopReason}`, { ns: 'media' }),
          });
        }
      },
    });
  }

  const startIfRequested = useEffectEvent(() => startsOnMount && start());
  useEffect(() => {
    startIfRequested();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') void recorder.handleBackground();
      if (appState === 'active') void recorder.handleForeground();
    });
    return () => {
      subscription.remove();
      void stopWithoutView(recorder);
    };
  }, [recorder]);
  // A screen stays mounted under the next one, which can start the same native recorder.
  useFocusEffect(useCallback(() => () => void stopWithoutView(recorder), [recorder]));

  return { status, recorder, start };
}

/** Mount it once per session. `onRecovered` must store the file before it returns. */
export function useRecordingRecovery(onRecovered: (file: MediaFile) => void): void {
  const session = useSession();
  const handleRecovered = useEffectEvent(onRecovered);
  useEffect(() => {
    void recoverRecordings(session, (file) => handleRecovered(file)).then(
      (discardedCount) => {
        if (discardedCount > 0) {
          showToast({
            message: i18n.t('recorder.notRecovered', { ns: 'media' }),
            tone: 'error',
          });
        }
      }
    );
  }, [session]);
}
