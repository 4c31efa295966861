import { numberSections } from '../lyrics/lyricSections';
import type { SectionKind } from '../lyrics/types';
import { HEADING_ESCAPE, parseLyrics } from './parseLyrics';

const HEADING_BY_KIND: Record<SectionKind, string> = {
  intro: 'Intro',
  verse: 'Verse',
  prechorus: 'Pre-Chorus',
  chorus: 'Chorus',
  bridge: 'Bridge',
  outro: 'Outro',
  other: 'Other',
};

interface TextSection {
  kind: SectionKind;
  lines: readonly { text: string }[];
}

function escapeLyric(text: string): string {
  const isParsedAsLyric = parseLyrics(text)[0]?.hasHeading === false;
  return isParsedAsLyric ? text : HEADING_ESCAPE + text;
}

/** Formats a song as plain text that `parseLyrics` reads back. Empty lines are left out. */
export function formatLyricsAsText(sections: readonly TextSection[]): string {
  return numberSections(sections)
    .map(({ kind, number, lines }) => {
      const suffix = number === null ? '' : ` ${number}`;
      const lyrics = lines.map((line) => line.text.trim()).filter((text) => text !== '');
      return [`[${HEADING_BY_KIND[kind]}${suffix}]`, ...lyrics.map(escapeLyric)].join(
        '\n'
      );
    })
    .join('\n\n');
}
