import { MEDIA_FORMATS, type MediaAsset, type MediaFile } from '@couplet/domain';
import { createStore } from 'zustand';

import { defineSessionValue, type Session } from '@/lib/session';

import {
  hasDownloadEntry,
  listExcessDownloads,
  removeDownloadEntry,
  writeDownloadEntry,
} from './downloadIndex';

export type LocalCopy =
  | { status: 'missing' }
  | { status: 'downloading'; progress: number }
  | { status: 'downloadFailed'; error: unknown }
  | { status: 'ready'; uri: string };

type FileIdentity = Pick<MediaFile, 'id' | 'mime'>;

/** By asset id. An asset has no entry until its file has been looked up. */
export const getLocalCopyStore = defineSessionValue(() =>
  createStore<Record<string, LocalCopy>>(() => ({}))
);

const getRunningDownloads = defineSessionValue(
  () => new Map<string, Promise<LocalCopy>>()
);

function getMediaDirectoryName({ uid }: Session): string {
  return `media/${uid}`;
}

/** The extension matters: iOS picks the decoder by it. */
export function getMediaFileName(session: Session, { id, mime }: FileIdentity): string {
  return `${getMediaDirectoryName(session)}/${id}.${MEDIA_FORMATS[mime].extension}`;
}

function setLocalCopy(
  session: Session,
  assetId: string,
  localCopy: LocalCopy
): LocalCopy {
  getLocalCopyStore(session).setState({ [assetId]: localCopy });
  return localCopy;
}

export function getLocalUri(
  session: Session,
  file: FileIdentity
): Promise<string | null> {
  return session.dependencies.localFiles.getUri(getMediaFileName(session, file));
}

/** Publishes whether the file is on this phone. It makes no request. */
export async function lookUpLocalCopy(
  session: Session,
  file: FileIdentity
): Promise<LocalCopy> {
  const uri = await getLocalUri(session, file);
  const knownCopy = getLocalCopyStore(session).getState()[file.id];
  return setLocalCopy(
    session,
    file.id,
    uri
      ? { status: 'ready', uri }
      : knownCopy && knownCopy.status !== 'ready'
        ? knownCopy
        : { status: 'missing' }
  );
}

async function downloadMedia(session: Session, asset: MediaAsset): Promise<LocalCopy> {
  const { localFiles, mediaStore } = session.dependencies;
  const onProgress = (progress: number): void => {
    setLocalCopy(session, asset.id, { status: 'downloading', progress });
  };
  try {
    onProgress(0);
    const url = await mediaStore.getUrl(asset.id, asset.projectId);
    if (url === null && asset.uploadState === 'done') {
      throw new Error(`the store has no file for uploaded asset ${asset.id}`);
    }
    if (url === null) {
      return setLocalCopy(session, asset.id, { status: 'missing' });
    }
    const fileName = getMediaFileName(session, asset);
    await (/^https?:/.test(url)
      ? localFiles.downloadFile(url, fileName, { onProgress })
      : localFiles.copyFile(url, fileName));
    writeDownloadEntry(session.storage, asset);
    for (const file of listExcessDownloads(session.storage)) {
      await removeLocalCopy(session, file);
    }
    return await lookUpLocalCopy(session, asset);
  } catch (error) {
    return setLocalCopy(session, asset.id, { status: 'downloadFailed', error });
  }
}

/** Downloads the file unless the phone has it. Concurrent calls share one download. */
export async function ensureLocalCopy(
  session: Session,
  asset: MediaAsset
): Promise<LocalCopy> {
  const localCopy = await lookUpLocalCopy(session, asset);
  if (localCopy.status === 'ready') {
    if (hasDownloadEntry(session.storage, asset.id)) {
      writeDownloadEntry(session.storage, asset);
    }
    return localCopy;
  }
  const downloads = getRunningDownloads(session);
  const download =
    downloads.get(asset.id) ??
    downloadMedia(session, asset).finally(() => downloads.delete(asset.id));
  downloads.set(asset.id, download);
  return download;
}

export async function removeLocalCopy(
  session: Session,
  file: FileIdentity
): Promise<void> {
  await session.dependencies.localFiles.removeFile(getMediaFileName(session, file));
  removeDownloadEntry(session.storage, file.id);
  setLocalCopy(session, file.id, { status: 'missing' });
}

/** Removes every file of the account from this phone. */
export function removeAllLocalMedia(session: Session): Promise<void> {
  return session.dependencies.localFiles.removeDirectory(getMediaDirectoryName(session));
}
