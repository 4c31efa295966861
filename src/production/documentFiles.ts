import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { LocalFiles } from '@/lib/media';

const REPLACE_EXISTING = { overwrite: true };

function prepareFile(fileName: string): File {
  const file = new File(Paths.document, fileName);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function readRange(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(Math.min(length, file.size - offset));
  } finally {
    handle.close();
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Transfers run in native code and stream from and to disk. */
export const documentFiles: LocalFiles = {
  getUri: async (fileName) => {
    const file = new File(Paths.document, fileName);
    return file.exists ? file.uri : null;
  },

  openFile: async (uri) => {
    const file = new File(uri);
    return {
      byteCount: file.size,
      readBytes: async (offset, length) => readRange(file, offset, length),
    };
  },

  copyFile: async (sourceUri, fileName) =>
    new File(sourceUri).copy(prepareFile(fileName), REPLACE_EXISTING),

  moveFile: async (sourceUri, fileName) =>
    new File(sourceUri).move(prepareFile(fileName), REPLACE_EXISTING),

  downloadFile: async (url, fileName, { onProgress, signal }) => {
    // Android writes straight to the destination and leaves a partial file on failure.
    const download = await File.downloadFileAsync(
      url,
      prepareFile(`${fileName}.partial`),
      {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      }
    );
    await download.move(prepareFile(fileName), REPLACE_EXISTING);
  },

  uploadFile: async (uri, { url, headers, path }, { onProgress, signal }) => {
    const { status } = await new File(uri).upload(url, {
      httpMethod: 'PUT',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
    });
    if (status < 200 || status >= 300) {
      throw new Error(`upload to ${path} failed with status ${status}`);
    }
  },

  removeFile: async (fileName) => deleteIfExists(new File(Paths.document, fileName)),

  removeDirectory: async (directoryName) =>
    deleteIfExists(new Directory(Paths.document, directoryName)),
};
