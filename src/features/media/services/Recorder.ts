import {
  buildWaveform,
  convertDecibelsToLevel,
  LIMITS,
  type MediaFile,
} from '@couplet/domain';
import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';

import type { Session } from '@/lib/session';

import { getPlayer } from './MediaPlayer';
import { setAudioMode } from './nativeAudio';
import {
  discardRecording,
  hasAudio,
  removeJournalEntry,
  storeRecording,
  writeJournalEntry,
  type JournalEntry,
} from './recordingJournal';

const POLL_INTERVAL_MS = 80;
/** Enough for the live waveform on the widest phone. */
const RECENT_LEVEL_COUNT = 64;

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  isMeteringEnabled: true,
  // The default is the cache directory, which the system may clear.
  directory: 'document',
  web: { mimeType: 'audio/mp4' },
};

export type RecorderState =
  | { status: 'idle' | 'starting' | 'permissionDenied' }
  | {
      status: 'recording' | 'paused' | 'saving';
      elapsedSeconds: number;
      recentLevels: number[];
    }
  | { status: 'failed'; reason: 'empty' | 'microphoneUnavailable' | 'notSaved' };

export type StopReason = 'user' | 'timeLimit' | 'interruption';

export interface RecordingRequest {
  name: string;
  /** Must store the file before it returns. It also runs after its screen has closed. */
  onRecorded: (file: MediaFile, stopReason: StopReason) => void;
}

interface ActiveRecording extends RecordingRequest {
  entry: JournalEntry;
  levels: number[];
  elapsedSeconds: number;
  pollTimer: ReturnType<typeof setInterval>;
}

/** expo-audio writes to one subdirectory of the document directory. */
function getRecorderFileName(uri: string | null): string | null {
  return uri ? uri.split('/').slice(-2).join('/') : null;
}

/** Android pauses the activity for every request, even of a granted permission. */
async function ensurePermission(): Promise<boolean> {
  return (
    (await getRecordingPermissionsAsync()).granted ||
    (await requestRecordingPermissionsAsync()).granted
  );
}

/** Drives the native recorder through one recording at a time. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({ status: 'idle' }));
  private recording: ActiveRecording | null = null;

  constructor(
    private readonly session: Session,
    private readonly nativeRecorder: AudioRecorder
  ) {}

  /** Asks for permission when needed. */
  async start(request: RecordingRequest): Promise<void> {
    if (this.recording || this.hasStatus('starting') || this.hasStatus('saving')) {
      return;
    }
    this.setState({ status: 'starting' });
    try {
      if (!(await ensurePermission())) {
        this.setState({ status: 'permissionDenied' });
      } else if (this.hasStatus('starting')) {
        await this.beginRecording(request);
      }
    } catch (error) {
      console.warn('the recorder did not start', error);
      this.setState({ status: 'failed', reason: 'microphoneUnavailable' });
    }
  }

  pause(): void {
    if (this.recording && this.hasStatus('recording')) {
      this.nativeRecorder.pause();
      this.publishProgress('paused', this.recording);
    }
  }

  resume(): void {
    if (this.recording && this.hasStatus('paused')) {
      this.nativeRecorder.record();
      this.publishProgress('recording', this.recording);
    }
  }

  /** Saves what was recorded. While starting, it cancels the start. */
  async stop(stopReason: StopReason): Promise<void> {
    if (this.hasStatus('starting')) {
      this.setState({ status: 'idle' });
    }
    await this.endRecording(async ({ entry, levels, elapsedSeconds, onRecorded }) => {
      const file = await storeRecording(this.session, entry, this.nativeRecorder.uri);
      if (!file || !(await hasAudio(this.session, file, elapsedSeconds))) {
        await discardRecording(this.session, entry);
        return { status: 'failed', reason: 'empty' };
      }
      onRecorded(
        { ...file, durationSeconds: elapsedSeconds, waveform: buildWaveform(levels) },
        stopReason
      );
      removeJournalEntry(this.session, entry.id);
      return { status: 'idle' };
    });
  }

  discard(): Promise<void> {
    return this.endRecording(async ({ entry }) => {
      await discardRecording(this.session, entry);
      return { status: 'idle' };
    });
  }

  /** Ends the recording in the background, where the system may terminate the app. */
  async handleBackground(): Promise<void> {
    // Android's permission dialog also reports the background, before any recording exists.
    if (this.recording) {
      await this.stop('interruption');
    }
  }

  /** Notices a permission that the user granted in the system settings. */
  async handleForeground(): Promise<void> {
    if (
      this.hasStatus('permissionDenied') &&
      (await getRecordingPermissionsAsync()).granted
    ) {
      this.setState({ status: 'idle' });
    }
  }

  private async beginRecording(request: RecordingRequest): Promise<void> {
    getPlayer(this.session).stop();
    await setAudioMode('recording');
    // Without options, iOS would reuse the previous recording's file.
    await this.nativeRecorder.prepareToRecordAsync(RECORDING_OPTIONS);
    const isCancelled = !this.hasStatus('starting');

    const entry = {
      id: randomUUID(),
      name: request.name,
      recorderFileName: getRecorderFileName(this.nativeRecorder.uri),
    };
    writeJournalEntry(this.session, entry);
    try {
      this.nativeRecorder.record();
    } catch (error) {
      // Android refuses to prepare again until the recorder is stopped.
      await this.nativeRecorder.stop();
      await discardRecording(this.session, entry);
      throw error;
    }
    const pollTimer = setInterval(() => this.pollStatus(), POLL_INTERVAL_MS);
    this.recording = { ...request, entry, levels: [], elapsedSeconds: 0, pollTimer };
    this.publishProgress('recording', this.recording);
    // A recorder that is only prepared cannot be stopped, and iOS starts it on foregrounding.
    if (isCancelled) {
      await this.discard();
    }
  }

  /** Polls, because iOS reports no interruption and Android's own time limit counts pauses. */
  private pollStatus(): void {
    const { recording } = this;
    if (!recording) {
      return;
    }
    const { isRecording, durationMillis, metering } = this.nativeRecorder.getStatus();
    if (this.hasStatus('paused')) {
      // iOS resumes a paused recorder after an interruption.
      if (isRecording) {
        this.nativeRecorder.pause();
      }
      return;
    }

    recording.elapsedSeconds = Math.max(recording.elapsedSeconds, durationMillis / 1000);
    if (metering !== undefined) {
      recording.levels.push(convertDecibelsToLevel(metering));
    }
    this.publishProgress('recording', recording);
    if (!isRecording) {
      void this.stop('interruption');
    } else if (recording.elapsedSeconds >= LIMITS.recordingSeconds) {
      void this.stop('timeLimit');
    }
  }

  /** After a failure the journal entry stays, so the next start of the app recovers the file. */
  private async endRecording(
    handleFile: (recording: ActiveRecording) => Promise<RecorderState>
  ): Promise<void> {
    const { recording } = this;
    if (!recording) {
      return;
    }
    this.recording = null;
    clearInterval(recording.pollTimer);
    this.publishProgress('saving', recording);
    try {
      // Stopping resets the duration.
      const { durationMillis } = this.nativeRecorder.getStatus();
      const elapsedSeconds = Math.max(recording.elapsedSeconds, durationMillis / 1000);
      await this.nativeRecorder.stop();
      this.setState(await handleFile({ ...recording, elapsedSeconds }));
    } catch (error) {
      console.warn(`recording ${recording.entry.id} was not stored`, error);
      this.setState({ status: 'failed', reason: 'notSaved' });
    }
  }

  private publishProgress(
    status: 'recording' | 'paused' | 'saving',
    { elapsedSeconds, levels }: ActiveRecording
  ): void {
    this.setState({
      status,
      elapsedSeconds,
      recentLevels: levels.slice(-RECENT_LEVEL_COUNT),
    });
  }

  private hasStatus(status: RecorderState['status']): boolean {
    return this.store.getState().status === status;
  }

  private setState(state: RecorderState): void {
    this.store.setState(state, true);
  }
}
