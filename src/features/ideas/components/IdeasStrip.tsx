import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { getLoadedData } from '@/lib/queries';
import { useCurrentTime } from '@/lib/time';

import { useIdeas } from '../hooks/useIdeas';
import { usePausePlaybackOnBlur } from '../hooks/usePausePlaybackOnBlur';
import { IdeaCard } from './IdeaCard';
import { IdeasHeader } from './IdeasHeader';

const MAX_CARD_COUNT = 10;
/** In points at 100% text size. */
const CARD_WIDTH = 160;

/** The newest ideas, for the top of the catalog. It renders nothing without ideas. */
export function IdeasStrip(): ReactElement | null {
  const entries = getLoadedData(useIdeas()) ?? [];
  const now = useCurrentTime();
  const { fontScale } = useWindowDimensions();
  usePausePlaybackOnBlur();

  if (entries.length === 0) {
    return null;
  }
  return (
    <View>
      <IdeasHeader ideaCount={entries.length} />
      <ScrollView
        // Remounting scrolls a new idea into view.
        key={entries[0]?.idea.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.cards}
      >
        {entries.slice(0, MAX_CARD_COUNT).map((entry) => (
          <IdeaCard
            key={entry.idea.id}
            isCompact
            entry={entry}
            now={now}
            style={{ width: CARD_WIDTH * fontScale }}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
});
