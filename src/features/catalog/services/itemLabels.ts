import { LIMITS, type CatalogItem } from '@couplet/domain';

import { listDetailLabels } from '@/features/project';
import { formatRelativeTime, i18n } from '@/lib/i18n';

export function getItemName(item: CatalogItem): string {
  return item.kind === 'folder' ? item.folder.name : item.project.title;
}

function formatProjectCount(count: number): string {
  return count === 0
    ? i18n.t('noSongs', { ns: 'catalog' })
    : i18n.t('songCount', { ns: 'catalog', count });
}

/** "A minor · 92 BPM · 2h ago" or "5 songs · Friday" */
export function formatItemSummary(
  item: CatalogItem,
  now: number,
  maxDetailCount: number
): string {
  const details =
    item.kind === 'folder'
      ? [formatProjectCount(item.projectCount)]
      : listDetailLabels(item.project).slice(0, maxDetailCount);
  return [...details, formatRelativeTime(item.updatedAt, now)].join(' · ');
}

/** Keeps `title` unchanged when the suffix would take it past the limit. */
export function suggestDuplicateTitle(title: string): string {
  const suffixedTitle = i18n.t('project.duplicateTitle', { ns: 'catalog', title });
  return suffixedTitle.length > LIMITS.titleLength ? title : suffixedTitle;
}
