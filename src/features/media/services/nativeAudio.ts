import { withTimeout } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

/** Also the precision of a loop's end. */
const STATUS_INTERVAL_MS = 100;
const PROBE_TIMEOUT_MS = 20_000;

/** While recording is allowed, iOS plays through the earpiece, so each use sets its own mode. */
export function setAudioMode(purpose: 'playback' | 'recording'): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    allowsRecording: purpose === 'recording',
  });
}

export function createPlayer(uri: string): AudioPlayer {
  const player = createAudioPlayer(uri, {
    updateInterval: STATUS_INTERVAL_MS,
    // iOS otherwise ends the audio session just after a pause, and with it a new recording.
    keepAudioSessionActive: true,
  });
  player.shouldCorrectPitch = true;
  return player;
}

export function disposePlayer(player: AudioPlayer): void {
  player.pause();
  player.remove();
  player.release();
}

/** Loads the file without playing it. Resolves to `null` when this phone cannot decode it. */
export async function probeDurationSeconds(uri: string): Promise<number | null> {
  const player = createPlayer(uri);
  const waitForResult = (): Promise<number | null> =>
    new Promise((resolve) => {
      player.addListener('playbackStatusUpdate', ({ error, duration }) => {
        if (error || duration > 0) {
          resolve(error ? null : duration);
        }
      });
      if (player.duration > 0) {
        resolve(player.duration);
      }
    });
  try {
    return await withTimeout(waitForResult, PROBE_TIMEOUT_MS);
  } finally {
    disposePlayer(player);
  }
}
