import { parseHeading } from '../lyricText/headings';
import { parseMarkdownLines, type MarkdownLine } from './markdown';
import { maskQuotations } from './quotations';
import { countWords } from './words';

/** A line of a reply that is checked for being sung. */
export interface VerseCandidate {
  /** Without its label, and with the quotations within it masked. */
  text: string;
  isListItem: boolean;
  /** Followed a label, or is one of several short alternatives between slashes. */
  isFragment: boolean;
  isSetOff: boolean;
  isAfterBlankLine: boolean;
}

/** The lines from one lead-in to the next. */
export interface ReplyBlock {
  /** The heading or the line ending in a colon that precedes the block, or empty. */
  leadIn: string;
  hasSectionLabel: boolean;
  lines: VerseCandidate[];
}

const ALTERNATIVE_MARKER = '/';
const INLINE_SEPARATOR = /(?<!\d)[/／|｜]/;
const CLAUSE_BOUNDARY = /(?<=[:.!?]["”]?) (?=\S)|(?<=["”]) (?=\p{L})/u;
const LINE_LABEL =
  /^(?:[^\s:：]{1,15} ){0,2}[^\s:：]{1,15} ?(?:: |：)(?=.)|^\[[^\]]{1,20}\] /;
const ENCLOSED_LINE = /^["“«„「『'‘`♪♫🎵🎶].*["”»“」』'’`♪♫🎵🎶][.,]?$/u;

/** Splits lyrics that are run in with slashes, but not alternatives such as "verse / chorus". */
function splitInlineLines(line: MarkdownLine): MarkdownLine[] {
  const segments = line.text.split(INLINE_SEPARATOR).map((segment) => segment.trim());
  const innerWordCounts = segments.slice(1, -1).map(countWords);
  if (!innerWordCounts.some((wordCount) => wordCount >= 2)) {
    return [line];
  }
  const listMarker = innerWordCounts.some((wordCount) => wordCount >= 3)
    ? ''
    : ALTERNATIVE_MARKER;
  return segments
    .flatMap((segment) => segment.split(CLAUSE_BOUNDARY))
    .map((text) => ({ ...line, text, listMarker }));
}

function toCandidate(line: MarkdownLine, isAfterBlankLine: boolean): VerseCandidate {
  const text = line.text.replace(LINE_LABEL, '');
  const isEnclosed = ENCLOSED_LINE.test(text);
  return {
    text: isEnclosed ? text : maskQuotations(text),
    isListItem: line.listMarker !== '' || text !== line.text,
    isFragment: line.listMarker === ALTERNATIVE_MARKER || text !== line.text,
    isSetOff: line.isSetOff || isEnclosed,
    isAfterBlankLine,
  };
}

/** Blank lines and section labels do not end a block, since a song continues across them. */
export function splitReplyBlocks(reply: string): ReplyBlock[] {
  let block: ReplyBlock = { leadIn: '', hasSectionLabel: false, lines: [] };
  const blocks = [block];
  const lines = parseMarkdownLines(reply).flatMap(splitInlineLines);
  lines.forEach((line, index) => {
    if (!/\p{L}/u.test(line.text)) {
      return;
    }
    if (parseHeading(line.text)?.inlineText === '' && line.listMarker === '') {
      block.hasSectionLabel = true;
    } else if (line.isHeading || /[:：]$/.test(line.text)) {
      block = { leadIn: line.text, hasSectionLabel: false, lines: [] };
      blocks.push(block);
    } else {
      block.lines.push(toCandidate(line, lines[index - 1]?.text === ''));
    }
  });
  return blocks;
}
