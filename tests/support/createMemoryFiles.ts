import { randomUUID } from 'node:crypto';

import type { LocalFiles } from '@/lib/media';

import { createByteSource } from '../../dev/media/createByteSource';

const DOCUMENT_URI = 'file:///documents/';

/** The whole fake file system, by URI. The expo-audio mock writes recordings here too. */
export const bytesByUri = new Map<string, Uint8Array>();

export function getDocumentUri(fileName: string): string {
  return DOCUMENT_URI + fileName;
}

export function writeTemporaryFile(bytes: Uint8Array): string {
  const uri = `file:///cache/${randomUUID()}`;
  bytesByUri.set(uri, bytes);
  return uri;
}

function readFile(uri: string): Uint8Array {
  const bytes = bytesByUri.get(uri);
  if (!bytes) {
    throw new Error(`file ${uri} does not exist`);
  }
  return bytes;
}

function rejectTransfer(): Promise<never> {
  return Promise.reject(new Error('memory files make no HTTP transfers'));
}

export function createMemoryFiles(): LocalFiles {
  const copyFile = async (sourceUri: string, fileName: string): Promise<void> => {
    bytesByUri.set(getDocumentUri(fileName), readFile(sourceUri));
  };
  return {
    copyFile,
    moveFile: async (sourceUri, fileName) => {
      await copyFile(sourceUri, fileName);
      bytesByUri.delete(sourceUri);
    },
    getUri: async (fileName) =>
      bytesByUri.has(getDocumentUri(fileName)) ? getDocumentUri(fileName) : null,
    openFile: async (uri) => createByteSource(readFile(uri)),
    downloadFile: rejectTransfer,
    uploadFile: rejectTransfer,
    removeFile: async (fileName) => {
      bytesByUri.delete(getDocumentUri(fileName));
    },
    removeDirectory: async (directoryName) => {
      [...bytesByUri.keys()]
        .filter((uri) => uri.startsWith(getDocumentUri(`${directoryName}/`)))
        .forEach((uri) => bytesByUri.delete(uri));
    },
  };
}
