import { findMatchingLine, getIdeaTitle, type Idea } from '@couplet/domain';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchMatchText, Text, Touchable } from '@/components/ui';
import { COLORS, RADII, SIZES, SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/lib/time';

import type { IdeaEntry } from '../hooks/useIdeas';
import { openIdea } from '../services/ideaActions';
import { formatIdeaSummary } from '../services/ideaLabels';
import { IdeasHeader } from './IdeasHeader';

/** These rows are not virtualized. "See all" opens the rest. */
const MAX_ROW_COUNT = 10;
const COVER_SIZE = 56;

interface ResultRowProps {
  idea: Idea;
  terms: readonly string[];
  now: number;
}

function ResultRow({ idea, terms, now }: ResultRowProps): ReactElement {
  const Icon = idea.kind === 'audio' ? AudioLines : PenLine;
  const title = getIdeaTitle(idea);
  const matchingLine = findMatchingLine(idea, terms);
  return (
    <Touchable style={styles.row} onPress={() => openIdea(idea.id)}>
      <View style={styles.cover}>
        <Icon size={SIZES.icon} color={COLORS.textSecondary} />
      </View>
      <View style={styles.text}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        {matchingLine !== null && matchingLine !== title ? (
          <SearchMatchText text={matchingLine} terms={terms} />
        ) : (
          <Text variant="small" tone="secondary" numberOfLines={1}>
            {formatIdeaSummary(idea, now)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface IdeaSearchResultsProps {
  entries: IdeaEntry[];
  terms: readonly string[];
}

/** The ideas among the catalog's search results. */
export function IdeaSearchResults({
  entries,
  terms,
}: IdeaSearchResultsProps): ReactElement {
  const now = useCurrentTime();
  return (
    <View>
      <IdeasHeader ideaCount={entries.length} query={terms.join(' ')} />
      {entries.slice(0, MAX_ROW_COUNT).map(({ idea }) => (
        <ResultRow key={idea.id} idea={idea} terms={terms} now={now} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
  },
  cover: {
    width: COVER_SIZE,
    height: COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cover,
    backgroundColor: COLORS.sheet,
  },
  text: { flex: 1 },
});
