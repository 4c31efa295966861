import { markMatchingWords } from '@couplet/domain';
import type { ReactElement } from 'react';

import { Text } from './Text';

interface SearchMatchTextProps {
  text: string;
  terms: readonly string[];
}

export function SearchMatchText({ text, terms }: SearchMatchTextProps): ReactElement {
  return (
    <Text variant="small" tone="secondary" numberOfLines={3}>
      {markMatchingWords(text, terms).map((word, index) =>
        word.isMatch ? (
          <Text key={index} variant="small" weight="semibold" tone="accent">
            {word.text}
          </Text>
        ) : (
          word.text
        )
      )}
    </Text>
  );
}
