import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Text, Touchable } from '@/components/ui';
import { COLORS, SIZES, SPACING } from '@/constants/theme';
import { useDebouncedValue } from '@/lib/time';

import { useRhymeTarget, type RhymeContext } from '../hooks/useRhymeTarget';
import { RhymeChips } from './RhymeChips';
import { StripCaption } from './StripCaption';

/** Keeps a word that is being typed from being looked up at every letter. */
const LOOKUP_DEBOUNCE_MS = 250;

interface RhymeSuggestionsProps extends RhymeContext {
  onInsert: (word: string) => void;
}

export function RhymeSuggestions(props: RhymeSuggestionsProps): ReactElement {
  const { dictionary, onInsert } = props;
  const { t } = useTranslation('rhymes');
  const { word: targetWord, choices, selectWord } = useRhymeTarget(props);
  const word = useDebouncedValue(targetWord, LOOKUP_DEBOUNCE_MS);
  const [isChoosing, setIsChoosing] = useState(false);

  const insertRhyme = useCallback(
    (rhyme: string) => {
      // Otherwise the inserted word would become the target and replace the suggestions.
      if (word) selectWord(word);
      onInsert(rhyme);
    },
    [onInsert, selectWord, word]
  );

  if (!word) {
    return (
      <ChipRow>
        <StripCaption>{t('hint')}</StripCaption>
      </ChipRow>
    );
  }
  if (isChoosing) {
    return (
      <ChipRow label={t('chooseWord')}>
        <StripCaption>{t('chooseWord')}</StripCaption>
        {choices.map((choice) => (
          <Chip
            key={choice}
            role="radio"
            label={choice}
            isSelected={choice === word}
            onPress={() => {
              selectWord(choice);
              setIsChoosing(false);
            }}
          />
        ))}
      </ChipRow>
    );
  }
  // The key scrolls the row back to its start for a new word.
  return (
    <ChipRow key={word} label={t('label')}>
      <Touchable style={styles.target} onPress={() => setIsChoosing(true)}>
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={1}
          style={styles.targetText}
        >
          {t('target', { word })}
        </Text>
        <ChevronsUpDown size={13} color={COLORS.textTertiary} />
      </Touchable>
      <RhymeChips dictionary={dictionary} word={word} onSelect={insertRhyme} />
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    maxWidth: 200,
  },
  targetText: { flexShrink: 1 },
});
