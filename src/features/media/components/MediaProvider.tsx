import { useAudioRecorder } from 'expo-audio';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useSession } from '@/lib/session';

import { NativeRecorderContext } from '../hooks/NativeRecorderContext';
import { getPlayer } from '../services/MediaPlayer';
import { RECORDING_OPTIONS } from '../services/Recorder';
import { startUploads } from '../services/uploads';

function ScreenWakeLock(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Runs uploads and holds the native recorder and player while a user is signed in. */
export function MediaProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  useEffect(() => startUploads(session), [session]);

  const player = getPlayer(session);
  const isPlaying = useStore(player.store, (playbacks) =>
    Object.values(playbacks).some(({ status }) => status === 'playing')
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') player.stop();
    });
    return () => {
      subscription.remove();
      player.stop();
    };
  }, [player]);

  return (
    <NativeRecorderContext value={nativeRecorder}>
      {children}
      {/* The screen's auto-lock would end playback. */}
      {isPlaying && <ScreenWakeLock />}
    </NativeRecorderContext>
  );
}
