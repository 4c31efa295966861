import type { Cursor } from '@couplet/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { getLine, type Lyrics } from '@/features/lyrics';

import { useRhymeDictionary } from '../hooks/useRhymeDictionary';
import { RhymeSuggestions } from './RhymeSuggestions';
import { StripCaption } from './StripCaption';

interface RhymeStripProps {
  lyrics: Lyrics;
  /** `null` in a row that has no line yet. */
  cursor: Cursor | null;
  /** Must keep its identity between keystrokes. */
  onInsert: (word: string) => void;
}

/** It has one height in every state, so the lyrics above it do not move. */
export function RhymeStrip({ lyrics, cursor, onInsert }: RhymeStripProps): ReactElement {
  const { t } = useTranslation(['rhymes', 'common']);
  const dictionary = useRhymeDictionary();
  const lineId = cursor?.lineId ?? '';
  // It is read here because the writer may start typing before the dictionary has loaded.
  const initialText = useMemo(
    () => getLine(lyrics, lineId)?.text ?? '',
    [lineId, lyrics]
  );

  function renderContent(): ReactElement {
    if (dictionary.status === 'error') {
      return (
        <ChipRow>
          <StripCaption>{t('loadFailed')}</StripCaption>
          <Chip label={t('common:actions.retry')} onPress={dictionary.retry} />
        </ChipRow>
      );
    }
    if (dictionary.status !== 'ready' || !cursor) {
      return (
        <ChipRow>
          <StripCaption>{t(cursor ? 'loading' : 'hint')}</StripCaption>
        </ChipRow>
      );
    }
    return (
      <RhymeSuggestions
        key={cursor.lineId}
        dictionary={dictionary.data}
        lyrics={lyrics}
        cursor={cursor}
        initialText={initialText}
        onInsert={onInsert}
      />
    );
  }

  return <View style={styles.strip}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  strip: { minHeight: SIZES.touchTarget + SPACING.xs, justifyContent: 'center' },
});
