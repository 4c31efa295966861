import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { showToast } from '@/components/ui';
import { getOutline, type Lyrics } from '@/features/lyrics';
import { getSectionLabel } from '@/features/project';

/** Says why a section that the user deleted is back on screen. */
export function useKeptSectionToast(lyrics: Lyrics): void {
  const { t } = useTranslation('composition');
  const sectionIds = useStore(lyrics.keptSectionIds);

  useEffect(() => {
    if (sectionIds.length === 0) return;
    lyrics.keptSectionIds.setState([], true);
    const section = getOutline(lyrics).find(({ id }) => sectionIds.includes(id));
    if (section) {
      showToast({ message: t('section.kept', { section: getSectionLabel(section) }) });
    }
  }, [lyrics, sectionIds, t]);
}
