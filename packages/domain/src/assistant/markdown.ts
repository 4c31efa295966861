export interface MarkdownLine {
  /** Without markup. Empty for a blank line, a fence and a rule. */
  text: string;
  /** A bullet or a number, or empty outside a list. */
  listMarker: string;
  isHeading: boolean;
  /** In a block quote, a code fence or italics. */
  isSetOff: boolean;
}

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]|<br ?\/?>/i;
const FENCE = /^(?:```|~~~)[\w -]*$/;
const RULE = /^[-*_=]{3,}$/;
const BLOCK_PREFIX = /^(?<quote>>[> ]*)?(?<heading>#{1,6} )?/;
const LIST_MARKER =
  /^(?:[-*+–—] |[•●◦▪‣・·]|(?<number>\(?(?:\d{1,2}|[a-h])[.)] |\d{1,2}[、．）]))/;
const ITALIC_LINE = /^([*_])(?!\1).*\1[.,!?]?$/;
const EMPHASIS =
  /\*+|(?<![\p{L}\p{N}_])_+|(?<!_)_+(?![\p{L}\p{N}_])|<\/?(?:i|b|em|strong)>/gu;

function parseLine(line: string, isFenced: boolean): MarkdownLine {
  const prefix = BLOCK_PREFIX.exec(line);
  const block = line.slice(prefix?.[0].length);
  const marker = LIST_MARKER.exec(block);
  const content = block.slice(marker?.[0].length).trim();
  return {
    text: content.replace(EMPHASIS, '').trim(),
    listMarker: marker ? (marker.groups?.number?.trim() ?? '•') : '',
    isHeading: Boolean(prefix?.groups?.heading),
    isSetOff: isFenced || Boolean(prefix?.groups?.quote) || ITALIC_LINE.test(content),
  };
}

export function parseMarkdownLines(reply: string): MarkdownLine[] {
  let isFenced = false;
  return reply.split(LINE_BREAK).map((rawLine) => {
    const line = rawLine.trim();
    const isFence = FENCE.test(line);
    if (isFence) {
      isFenced = !isFenced;
    }
    return parseLine(isFence || RULE.test(line) ? '' : line, isFenced);
  });
}

/** Removes Markdown, and keeps paragraphs and lists. */
export function formatReplyAsPlainText(reply: string): string {
  return parseMarkdownLines(reply)
    .map(({ listMarker, text }) => `${listMarker} ${text}`.trim())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
