import { useAudioRecorder } from 'expo-audio';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useSession } from '@/lib/session';

import { NativeRecorderContext } from '../hooks/NativeRecorderContext';
import { getPlayer } from '../services/MediaPlayer';
import { RECORDING_OPTIONS } from '../services/Recorder';
import { startUploads } from '../services/uploads';

/** Runs uploads and holds the native recorder and player while a user is signed in. */
export function MediaProvider({ children }: { children: ReactNode }): ReactElement {
  const session = useSession();
  const nativeRecorder = useAudioRecorder(RECORDING_OPTIONS);
  useEffect(() => startUploads(session), [session]);
  useEffect(
    () => () => {
      getPlayer(session).pause();
      getPlayer(session).unload();
    },
    [session]
  );
  return <NativeRecorderContext value={nativeRecorder}>{children}</NativeRecorderContext>;
}
