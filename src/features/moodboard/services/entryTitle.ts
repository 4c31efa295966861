import { getLinkHost } from '@couplet/domain';

import type { BoardEntry } from '../hooks/useMoodBoard';

export function getEntryTitle({ item, asset }: BoardEntry): string {
  return asset?.name ?? (item.text || getLinkHost(item.url ?? ''));
}
