export type MediaKind = 'audio' | 'image';

/** Every format that is stored. Photos are re-encoded first, so HEIC is not among them. */
export const MEDIA_FORMATS = {
  'audio/mpeg': { kind: 'audio', extension: 'mp3' },
  'audio/mp4': { kind: 'audio', extension: 'm4a' },
  'audio/aac': { kind: 'audio', extension: 'aac' },
  'audio/wav': { kind: 'audio', extension: 'wav' },
  'audio/aiff': { kind: 'audio', extension: 'aiff' },
  'audio/flac': { kind: 'audio', extension: 'flac' },
  'image/jpeg': { kind: 'image', extension: 'jpg' },
  'image/png': { kind: 'image', extension: 'png' },
} as const satisfies Record<string, { kind: MediaKind; extension: string }>;

export type MediaMime = keyof typeof MEDIA_FORMATS;

export type UploadState = 'local' | 'uploading' | 'done' | 'failed';

/** Describes a recording or a picked file, before or after it belongs to an idea or project. */
export interface MediaFile {
  id: string;
  name: string;
  mime: MediaMime;
  byteCount: number;
  origin: 'recorded' | 'imported';
  /** `null` for an image. */
  durationSeconds: number | null;
  /** Levels from 0 to MAX_WAVEFORM_LEVEL, or `null` when no samples were measured. */
  waveform: number[] | null;
  /** Width over height. `null` for audio. */
  aspectRatio: number | null;
}

/** Private under `users/{ownerId}` when `projectId` is null; otherwise under the project. */
export interface MediaAsset extends MediaFile {
  ownerId: string;
  projectId: string | null;
  /** Stored as `local` or `done`. The other states exist only on the uploading phone. */
  uploadState: UploadState;
  /** Duplicates of the project made before the upload finished. They get a copy of the object. */
  duplicateProjectIds?: string[];
  createdAt: number;
}
