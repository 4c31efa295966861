import type { MediaFile } from '@couplet/domain';

import type { Session } from '@/lib/session';
import { readValues } from '@/lib/storage';

import { getLocalUri, getMediaFileName, removeLocalCopy } from './localMedia';
import { probeDurationSeconds } from './nativeAudio';

const KEY_PREFIX = 'media/recordings/';
/** A recorder that captured nothing can still leave a container header. */
const MIN_RECORDING_BYTE_COUNT = 512;

/** Android leaves an undecodable file when it is stopped before its first audio frame. */
const MIN_UNPROBED_SECONDS = 1;

const RECORDING_MIME = 'audio/mp4';

/** Stored from before a recording starts until an idea or a project holds it. */
export interface JournalEntry {
  id: string;
  name: string;
  /** The recorder's own file, or `null` when it has none in the document directory. */
  recorderFileName: string | null;
}

export function writeJournalEntry({ storage }: Session, entry: JournalEntry): void {
  storage.write(KEY_PREFIX + entry.id, entry);
}

export function removeJournalEntry({ storage }: Session, id: string): void {
  storage.remove(KEY_PREFIX + id);
}

/** A project refused the file. If it is a recording, the next start recovers it. */
export function keepRefusedRecording(
  session: Session,
  { id, name, origin }: MediaFile
): void {
  if (origin === 'recorded') {
    writeJournalEntry(session, { id, name, recorderFileName: null });
  }
}

export async function discardRecording(
  session: Session,
  { id, recorderFileName }: JournalEntry
): Promise<void> {
  if (recorderFileName) {
    await session.dependencies.localFiles.removeFile(recorderFileName);
  }
  await removeLocalCopy(session, { id, mime: RECORDING_MIME });
  removeJournalEntry(session, id);
}

/** Moves the recorder's file among the account's media. Resolves to `null` when it is empty. */
export async function storeRecording(
  session: Session,
  { id, name }: JournalEntry,
  recorderUri: string | null
): Promise<Omit<MediaFile, 'durationSeconds' | 'waveform'> | null> {
  const { localFiles } = session.dependencies;
  const identity = { id, mime: RECORDING_MIME } as const;
  if (recorderUri) {
    await localFiles.moveFile(recorderUri, getMediaFileName(session, identity));
  }
  const uri = await getLocalUri(session, identity);
  const byteCount = uri ? (await localFiles.openFile(uri)).byteCount : 0;
  return byteCount < MIN_RECORDING_BYTE_COUNT
    ? null
    : { ...identity, name, byteCount, origin: 'recorded', aspectRatio: null };
}

async function probeRecording(
  session: Session,
  file: Pick<MediaFile, 'id' | 'mime'>
): Promise<number | null> {
  const uri = await getLocalUri(session, file);
  return uri === null ? null : probeDurationSeconds(uri);
}

/** Probes only a very short recording, so that a decoder failure never discards a long one. */
export async function hasAudio(
  session: Session,
  file: Pick<MediaFile, 'id' | 'mime'>,
  elapsedSeconds: number
): Promise<boolean> {
  return (
    elapsedSeconds >= MIN_UNPROBED_SECONDS ||
    (elapsedSeconds > 0 && (await probeRecording(session, file)) !== null)
  );
}

async function recoverRecording(
  session: Session,
  entry: JournalEntry
): Promise<MediaFile | null> {
  const recorderUri =
    entry.recorderFileName &&
    (await session.dependencies.localFiles.getUri(entry.recorderFileName));
  const file = await storeRecording(session, entry, recorderUri);
  const durationSeconds = file && (await probeRecording(session, file));
  return file && durationSeconds ? { ...file, durationSeconds, waveform: null } : null;
}

/**
 * Hands over each playable recording that an earlier run left, and discards the others.
 * An entry whose recovery fails is kept for the next session.
 * Call it once per session. Resolves to the number of discarded recordings.
 */
export async function recoverRecordings(
  session: Session,
  onRecovered: (file: MediaFile) => void
): Promise<number> {
  const entries = readValues<JournalEntry>(session.storage, KEY_PREFIX);
  let discardedCount = 0;
  for (const entry of entries) {
    try {
      const file = await recoverRecording(session, entry);
      if (file) {
        onRecovered(file);
        removeJournalEntry(session, entry.id);
      } else {
        await discardRecording(session, entry);
        discardedCount += 1;
      }
    } catch (error) {
      console.warn(`recording ${entry.id} was not recovered`, error);
    }
  }
  return discardedCount;
}
