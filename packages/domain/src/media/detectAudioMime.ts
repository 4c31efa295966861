import type { MediaMime } from './types';

/** How many leading bytes `detectAudioMime` needs. */
export const AUDIO_SIGNATURE_LENGTH = 12;

const MIME_BY_SIGNATURE: [RegExp, MediaMime][] = [
  [/^RIFF.{4}WAVE/s, 'audio/wav'],
  [/^FORM.{4}AIF[FC]/s, 'audio/aiff'],
  [/^fLaC/, 'audio/flac'],
  [/^.{4}ftyp/s, 'audio/mp4'],
  [/^\xFF[\xF0\xF1\xF8\xF9]/, 'audio/aac'],
  [/^\xFF[\xE2\xE3\xF2\xF3\xFA\xFB]/, 'audio/mpeg'],
];

/** Formats whose signature can follow an ID3 tag or padding. */
const MIME_BY_EXTENSION: [RegExp, MediaMime][] = [
  [/\.mp3\s*$/i, 'audio/mpeg'],
  [/\.flac\s*$/i, 'audio/flac'],
  [/\.aac\s*$/i, 'audio/aac'],
];

function findMime(patterns: [RegExp, MediaMime][], text: string): MediaMime | undefined {
  return patterns.find(([pattern]) => pattern.test(text))?.[1];
}

/** Reads the format from the content, because pickers report MIME types inconsistently. */
export function detectAudioMime(
  leadingBytes: Uint8Array,
  fileName: string
): MediaMime | null {
  const signature = String.fromCharCode(...leadingBytes);
  return (
    findMime(MIME_BY_SIGNATURE, signature) ??
    findMime(MIME_BY_EXTENSION, fileName) ??
    (signature.startsWith('ID3') ? 'audio/mpeg' : null)
  );
}
