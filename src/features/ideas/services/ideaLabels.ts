import type { Idea } from '@couplet/domain';

import { formatRelativeTime } from '@/lib/i18n';
import { formatDuration } from '@/lib/media';

/** "0:42 · 2h ago" for audio, and "Yesterday" for text. */
export function formatIdeaSummary(idea: Idea, now: number): string {
  const age = formatRelativeTime(idea.createdAt, now);
  return idea.kind === 'audio' ? `${formatDuration(idea.durationSeconds)} · ${age}` : age;
}
