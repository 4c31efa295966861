import { requestRecordingPermissionsAsync, type AudioRecorder } from 'expo-audio';

import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { writeTemporaryFile } from '../../../../tests/support/createMemoryFiles';
import {
  audioDevice,
  MockAudioRecorder,
} from '../../../../tests/support/jest/expoAudioMock';
import { getLocalUri } from '../services/localMedia';
import { Recorder } from '../services/Recorder';
import { recoverRecordings, writeJournalEntry } from '../services/recordingJournal';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRecording() {
  const session = createMediaSession();
  const nativeRecorder = new MockAudioRecorder();
  const recorder = new Recorder(session, nativeRecorder as unknown as AudioRecorder);
  const onRecorded = jest.fn();
  await recorder.start({ name: 'Hum', onRecorded });
  return { session, nativeRecorder, recorder, onRecorded };
}

async function recoverAfterRestart(uid: string) {
  const onRecovered = jest.fn();
  const discardedCount = await recoverRecordings(createMediaSession(uid), onRecovered);
  return { files: onRecovered.mock.calls.flat(), discardedCount };
}

function expectRecording(durationSeconds: number) {
  return expect.objectContaining({ name: 'Hum', durationSeconds });
}

test('stores the file on the phone when the user stops', async () => {
  const { session, recorder, onRecorded } = await startRecording();
  await jest.advanceTimersByTimeAsync(2_000);

  await recorder.stop('user');

  expect(onRecorded).toHaveBeenCalledWith(expectRecording(2), 'user');
  expect(await getLocalUri(session, onRecorded.mock.calls[0][0])).not.toBeNull();
});

test('keeps what was recorded when a call interrupts', async () => {
  const { nativeRecorder, onRecorded } = await startRecording();
  await jest.advanceTimersByTimeAsync(3_000);

  nativeRecorder.pause();
  await jest.advanceTimersByTimeAsync(1_000);

  expect(onRecorded).toHaveBeenCalledWith(expectRecording(3), 'interruption');
});

test('keeps a paused recording when the app goes to the background', async () => {
  const { recorder, onRecorded } = await startRecording();
  await jest.advanceTimersByTimeAsync(3_000);
  recorder.pause();

  await recorder.handleBackground();

  expect(onRecorded).toHaveBeenCalledWith(expectRecording(3), 'interruption');
});

test('stops at ten minutes of audio, not counting pauses', async () => {
  const { recorder, onRecorded } = await startRecording();
  recorder.pause();
  await jest.advanceTimersByTimeAsync(8_000);
  recorder.resume();

  await jest.advanceTimersByTimeAsync(601_000);

  expect(onRecorded).toHaveBeenCalledWith(expectRecording(600), 'timeLimit');
});

test('stays paused when the system resumes the native recorder', async () => {
  const { recorder, nativeRecorder } = await startRecording();
  recorder.pause();

  nativeRecorder.record();
  await jest.advanceTimersByTimeAsync(100);

  expect(nativeRecorder.getStatus().isRecording).toBe(false);
});

test.each([0, 28])('reports a file of %i bytes as empty', async (byteCount) => {
  audioDevice.recordedByteCount = byteCount;
  const { recorder, onRecorded } = await startRecording();
  await jest.advanceTimersByTimeAsync(2_000);

  await recorder.stop('user');

  expect(recorder.store.getState()).toEqual({ status: 'failed', reason: 'empty' });
  expect(onRecorded).not.toHaveBeenCalled();
});

test('reports an undecodable file as empty when stopped right after the start', async () => {
  const { recorder } = await startRecording();
  await jest.advanceTimersByTimeAsync(100);
  audioDevice.durationSeconds = null;

  await recorder.stop('user');

  expect(recorder.store.getState()).toEqual({ status: 'failed', reason: 'empty' });
});

test('does not request a permission that is already granted', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockClear();

  await startRecording();

  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('leaves the denied state once permission is granted in the settings', async () => {
  audioDevice.isPermissionGranted = false;
  const { recorder } = await startRecording();
  expect(recorder.store.getState().status).toBe('permissionDenied');

  audioDevice.isPermissionGranted = true;
  await recorder.handleForeground();

  expect(recorder.store.getState().status).toBe('idle');
});

test('recovers a recording once after a crash', async () => {
  const { session } = await startRecording();

  expect((await recoverAfterRestart(session.uid)).files).toEqual([expectRecording(30)]);
  expect((await recoverAfterRestart(session.uid)).files).toEqual([]);
});

test('recovers the other recordings when the recovery of one fails', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const session = createMediaSession();
  const { localFiles } = session.dependencies;
  for (const id of ['first', 'second']) {
    const recorderFileName = `ExpoAudio/${id}.m4a`;
    await localFiles.moveFile(writeTemporaryFile(new Uint8Array(4096)), recorderFileName);
    writeJournalEntry(session, { id, name: 'Hum', recorderFileName });
  }
  jest.spyOn(localFiles, 'moveFile').mockRejectedValueOnce(new Error('I/O error'));
  const onRecovered = jest.fn();

  await recoverRecordings(session, onRecovered);

  expect(onRecovered).toHaveBeenCalledTimes(1);
  expect((await recoverAfterRestart(session.uid)).files).toHaveLength(1);
});

test('counts a crashed recording that cannot be played', async () => {
  const { session } = await startRecording();
  audioDevice.durationSeconds = null;

  expect(await recoverAfterRestart(session.uid)).toEqual({
    files: [],
    discardedCount: 1,
  });
});

test('does not recover a discarded recording', async () => {
  const { session, recorder } = await startRecording();

  await recorder.discard();

  expect(await recoverAfterRestart(session.uid)).toEqual({
    files: [],
    discardedCount: 0,
  });
});
