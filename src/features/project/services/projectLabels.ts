import type { ProjectDetails, SectionKind } from '@couplet/domain';

import { i18n } from '@/lib/i18n';

/** The details that are set, such as ["A minor", "92 BPM", "Pop"]. */
export function listDetailLabels({ musicalKey, bpm, genre }: ProjectDetails): string[] {
  return [
    musicalKey &&
      i18n.t(`key.${musicalKey.mode}`, { ns: 'music', tonic: musicalKey.tonic }),
    bpm === null ? null : i18n.t('bpm', { ns: 'music', bpm }),
    genre && i18n.t(`genres.${genre}`, { ns: 'music' }),
  ].filter((label) => label !== null);
}

/** "Verse 2", or "Chorus" for a section that `numberSections` left unnumbered. */
export function getSectionLabel(section: {
  kind: SectionKind;
  number: number | null;
}): string {
  const kindLabel = i18n.t(`sectionKinds.${section.kind}`, { ns: 'music' });
  return section.number === null ? kindLabel : `${kindLabel} ${section.number}`;
}
