import { LIMITS, truncateText } from '../core';
import {
  MEDIA_FORMATS,
  type MediaAsset,
  type MediaFile,
  type MediaKind,
  type MediaMime,
} from './types';

export const MAX_BYTE_COUNT_BY_KIND: Record<MediaKind, number> = {
  audio: LIMITS.audioByteCount,
  image: LIMITS.imageByteCount,
};

export function getMediaKind(mime: MediaMime): MediaKind {
  return MEDIA_FORMATS[mime].kind;
}

export function buildMediaAsset(
  file: MediaFile,
  ownership: Pick<MediaAsset, 'ownerId' | 'projectId' | 'createdAt'>
): MediaAsset {
  return { ...file, ...ownership, uploadState: 'local' };
}

/** Drops the extension and fits LIMITS.titleLength without splitting a surrogate pair. */
export function deriveMediaName(fileName: string): string {
  const trimmedName = fileName.normalize('NFC').trim();
  const baseName = trimmedName.replace(/\.[a-z0-9]{2,4}$/i, '').trim() || trimmedName;
  return truncateText(baseName, LIMITS.titleLength);
}
