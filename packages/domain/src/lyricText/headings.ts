import { trim } from 'es-toolkit';

import { normalizeSearchText } from '../core';
import { SECTION_KINDS, type SectionKind } from '../lyrics/types';

/** Case-folded section names without spaces or hyphens, in the languages of most pasted songs. */
const NAMES_BY_KIND: Record<SectionKind, string> = {
  intro: 'intro introduction introduccion introducao вступление イントロ 前奏',
  verse:
    'verse verso vers couplet strophe strofa estrofa estrofe rapverse куплет aメロ 主歌 벌스',
  prechorus:
    'pre prechorus prehook prerefrain precoro preestribillo prerefrao preritornello bメロ',
  chorus: 'chorus hook refrain coro estribillo refrao ritornello припев サビ 副歌 후렴',
  bridge: 'bridge middle8 middleeight puente ponte pont бридж cメロ 桥段 브릿지',
  outro: 'outro coda アウトロ 尾奏',
  other:
    'postchorus posthook postcoro instrumental interlude interludio breakdown guitarsolo ' +
    'pianosolo saxsolo drumsolo basssolo instrumentalbreak guitarbreak dancebreak ' +
    'turnaround проигрыш 間奏 间奏',
};

/** Names that are also plausible lyrics, so they need markup or a number to be a heading. */
const AMBIGUOUS_NAMES_BY_KIND: Partial<Record<SectionKind, string>> = {
  verse: 'v rap',
  prechorus: 'pc lift build buildup',
  chorus: 'c ch',
  bridge: 'br',
  outro: 'end ending',
  other: 'other solo break drop tag vamp post skit',
};

const MAX_HEADING_LENGTH = 120;
const MARKUP_CHARACTERS = [...'#*_=~-–—>•.:; '];
const BRACKETED_LABEL = /^[*_#\s]*[[({<【（［]([^\])}>】）］]+)[\])}>】）］][*_:]*(.*)$/;
const COLON_LABEL = /^([^:：]+[:：][*_]*)(.*)$/;
const LABEL_ANNOTATION = /\s*(?:[:([/]|\s[-–—]\s|(?<=\d) ?[&,+]).*$/;
const LABEL_QUALIFIER = /^(?:spoken|sung|instrumental|half|double|short|alt|alternate) /;
/** Up to three capitalized words after a dash, as in "Verse 2 - Dana". */
const PERFORMER_SUFFIX = /\s[-–—]\s(?:(?:\p{Lu}\p{L}+|&) ?){1,3}$/u;
const DECORATION = /[\p{Cf}\u2600-\u27BF\uFE0F\u{1F300}-\u{1FAFF}]/gu;
const REPEAT_COUNT = /[([]?(?:[x×] ?\d+|\d+ ?[x×]|repeat|to fade)[)\]]?$/;
const ONLY_REPEAT_COUNT = new RegExp(`^${REPEAT_COUNT.source}`, 'i');
const TRAILING_REMARK = /\s*[([][^()[\]]*[)\]]$/;
const NUMBER_PREFIX =
  /^(?:\d+(?:st|nd|rd|th|[.)])?|[ivx]+\.|first|second|third|fourth|last|final|repeat) /;
const NUMBER_SUFFIX =
  /(?:[ .#]*\d{1,2}[a-d]?\)?| (?:[a-d]|i{1,3}|iv|v|one|two|three|four|five))$/;

export interface Heading {
  kind: SectionKind;
  /** Lyrics that follow the label on the same line, as in "Chorus: Hold the door". */
  inlineText: string;
}

function indexNames(
  namesByKind: Partial<Record<SectionKind, string>>
): Map<string, SectionKind> {
  return new Map(
    SECTION_KINDS.flatMap((kind) =>
      (namesByKind[kind]?.split(' ') ?? []).map(
        (name) => [foldLabel(name), kind] as const
      )
    )
  );
}

const KIND_BY_NAME = indexNames(NAMES_BY_KIND);
const KIND_BY_AMBIGUOUS_NAME = indexNames(AMBIGUOUS_NAMES_BY_KIND);

function foldLabel(label: string): string {
  return normalizeSearchText(label.replace(DECORATION, ''));
}

function removeSeparators(name: string): string {
  return name.replace(/[\s\p{Pd}]/gu, '');
}

/** Matches a whole label such as "2nd verse", "**Pre-Chorus**" or "chorus x2". */
function findKind(foldedLabel: string, isBracketed: boolean): SectionKind | undefined {
  const label = trim(foldedLabel, MARKUP_CHARACTERS);
  const numberedName = trim(label.replace(REPEAT_COUNT, ''), MARKUP_CHARACTERS);
  const name = numberedName.replace(NUMBER_PREFIX, '').replace(NUMBER_SUFFIX, '');
  const kind =
    KIND_BY_NAME.get(removeSeparators(numberedName)) ??
    KIND_BY_NAME.get(removeSeparators(name));
  const hasMarkup = isBracketed || /^[#*]|:$|\d$/.test(foldedLabel);
  return kind ?? (hasMarkup ? KIND_BY_AMBIGUOUS_NAME.get(name) : undefined);
}

function parseBracketedHeading(line: string): Heading | null {
  const [, label = '', remainder = ''] = BRACKETED_LABEL.exec(line) ?? [];
  if (label.length > MAX_HEADING_LENGTH) return null;
  const name = foldLabel(label).replace(LABEL_ANNOTATION, '');
  const inlineText = ONLY_REPEAT_COUNT.test(remainder.trim()) ? '' : remainder.trim();
  // "(Break) my heart" is a lyric with a backing vocal, and "[C] Hold on" has a chord.
  const kind =
    findKind(name, inlineText === '' && name.length > 1) ??
    findKind(name.replace(LABEL_QUALIFIER, ''), false);
  return kind ? { kind, inlineText } : null;
}

function parseBareHeading(line: string): Heading | null {
  if (line.length > MAX_HEADING_LENGTH) return null;
  const label = foldLabel(line.replace(PERFORMER_SUFFIX, ''));
  const kind =
    findKind(label, false) ??
    findKind(trim(label, MARKUP_CHARACTERS).replace(TRAILING_REMARK, ''), false);
  return kind ? { kind, inlineText: '' } : null;
}

function parseInlineHeading(line: string): Heading | null {
  const [, label = '', remainder = ''] = COLON_LABEL.exec(line) ?? [];
  const heading = parseBareHeading(label.replace(/[:：]/, ''));
  return heading && { ...heading, inlineText: remainder.trim() };
}

/** Returns `null` for a lyric, including one that only starts with a section name. */
export function parseHeading(trimmedLine: string): Heading | null {
  return (
    parseBracketedHeading(trimmedLine) ??
    parseBareHeading(trimmedLine) ??
    parseInlineHeading(trimmedLine)
  );
}
