import type { ByteSource, MediaAsset, UploadTarget } from '@couplet/domain';

export interface TransferOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress: (progress: number) => void;
  signal?: AbortSignal;
}

type UploadMeta = Pick<MediaAsset, 'id' | 'projectId' | 'mime' | 'byteCount'> &
  TransferOptions;

/** Where files are kept for other phones. Ids are asset ids. */
export interface MediaStore {
  put: (localUri: string, meta: UploadMeta) => Promise<{ id: string; path: string }>;
  /**
   * Resolves to an HTTP URL or a local URI, or to `null` while the store lacks the file.
   * `projectId` is null for a private asset.
   */
  getUrl: (id: string, projectId: string | null) => Promise<string | null>;
  /** Removes a private asset's file. The server removes a shared one with its mood item. */
  remove: (id: string) => Promise<void>;
}

/**
 * The document directory. A `fileName` is relative to it, because iOS moves the directory on
 * update: store names, never URIs. Writing replaces a file and creates missing directories.
 */
export interface LocalFiles {
  /** Resolves to `null` when the file does not exist. */
  getUri: (fileName: string) => Promise<string | null>;
  openFile: (uri: string) => Promise<ByteSource>;
  copyFile: (sourceUri: string, fileName: string) => Promise<void>;
  moveFile: (sourceUri: string, fileName: string) => Promise<void>;
  /** The file exists only once it is complete. */
  downloadFile: (
    url: string,
    fileName: string,
    options: TransferOptions
  ) => Promise<void>;
  /** Sends the file as a PUT body. Rejects unless the response status is 2xx. */
  uploadFile: (
    uri: string,
    target: UploadTarget,
    options: TransferOptions
  ) => Promise<void>;
  /** Succeeds also when the file does not exist. */
  removeFile: (fileName: string) => Promise<void>;
  removeDirectory: (directoryName: string) => Promise<void>;
}
