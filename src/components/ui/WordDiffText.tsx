import { useMemo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { COLORS, FONT_FAMILIES } from '@/constants/theme';

import { diffTextSegments } from './diffTextSegments';
import { Text, type TextProps } from './Text';

interface WordDiffTextProps extends Omit<TextProps, 'children'> {
  text: string;
  baseText: string;
  highlightColor?: string;
}

/** Shows `text`, with the words that differ from `baseText` in colour and a heavier weight. */
export function WordDiffText({
  text,
  baseText,
  highlightColor = COLORS.accent,
  ...textProps
}: WordDiffTextProps): ReactElement {
  const segments = useMemo(() => diffTextSegments(text, baseText), [text, baseText]);
  return (
    <Text variant="lyric" {...textProps}>
      {segments.map((segment, index) =>
        segment.isChanged ? (
          <NativeText key={index} style={[styles.changed, { color: highlightColor }]}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        )
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  changed: { fontFamily: FONT_FAMILIES.semibold },
});
