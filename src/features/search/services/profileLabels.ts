import type { Genre, Skill } from '@couplet/domain';
import { partition } from 'es-toolkit';

import { i18n } from '@/lib/i18n';

import type { ProfileTag, PublicProfile } from './profileSearch';

export interface LabelledTag {
  tag: ProfileTag;
  label: string;
}

export function labelGenres(genres: readonly Genre[]): LabelledTag[] {
  return genres.map((tag) => ({ tag, label: i18n.t(`genres.${tag}`, { ns: 'music' }) }));
}

export function labelSkills(skills: readonly Skill[]): LabelledTag[] {
  return skills.map((tag) => ({ tag, label: i18n.t(`skills.${tag}`, { ns: 'music' }) }));
}

/** Takes `count` tags, those in `selectedTags` first, so that a result shows why it matched. */
export function takeMatchingFirst(
  tags: LabelledTag[],
  selectedTags: readonly ProfileTag[],
  count: number
): LabelledTag[] {
  return partition(tags, ({ tag }) => selectedTags.includes(tag))
    .flat()
    .slice(0, count);
}

export function formatRoleAndHandle({ role, handle }: PublicProfile): string {
  const roleLabel = i18n.t(`profileRoles.${role}`, { ns: 'music' });
  return i18n.t('roleAndHandle', { ns: 'search', role: roleLabel, handle });
}
