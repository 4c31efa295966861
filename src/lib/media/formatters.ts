import { i18n } from '@/lib/i18n';

const BYTES_PER_MEGABYTE = 1024 * 1024;

/** "0:07" or "72:05" */
export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.floor(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

/** Rounds up to a tenth, so that a file just over a limit never reads as equal to it. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil((byteCount / BYTES_PER_MEGABYTE) * 10) / 10;
  return i18n.t('megabytes', { ns: 'media', megabytes });
}
