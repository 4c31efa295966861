import { findRhymes } from '@couplet/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';

import { StripCaption } from './StripCaption';

interface RhymeChipsProps {
  dictionary: string;
  word: string;
  onSelect: (rhyme: string) => void;
}

/** Memoized, so that a keystroke that leaves `word` alone searches and renders nothing here. */
export const RhymeChips = memo(function RhymeChips({
  dictionary,
  word,
  onSelect,
}: RhymeChipsProps): ReactElement {
  const { t } = useTranslation('rhymes');
  const { perfect, near } = findRhymes(dictionary, word);
  if (perfect.length + near.length === 0) return <StripCaption>{t('none')}</StripCaption>;

  return (
    <>
      {perfect.map((rhyme) => (
        <Chip key={rhyme} label={rhyme} onPress={() => onSelect(rhyme)} />
      ))}
      {near.length > 0 && <StripCaption>{t('near')}</StripCaption>}
      {near.map((rhyme) => (
        <Chip
          key={rhyme}
          variant="outline"
          label={rhyme}
          onPress={() => onSelect(rhyme)}
        />
      ))}
    </>
  );
});
