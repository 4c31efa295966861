import { randomUUID } from 'node:crypto';

import type { MediaFile } from '@couplet/domain';

export function buildMediaFile(fields: Partial<MediaFile> = {}): MediaFile {
  return {
    id: randomUUID(),
    name: 'Work tape',
    mime: 'audio/wav',
    byteCount: 2048,
    origin: 'imported',
    durationSeconds: 30,
    waveform: null,
    aspectRatio: null,
    ...fields,
  };
}
