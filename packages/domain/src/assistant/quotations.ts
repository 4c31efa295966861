const LETTER = '[a-zà-öø-ž]';
/** Words whose leading apostrophe opens no quotation. */
const ELIDED_WORD = `(?:cause|cos|coz|cuz|till?|em|n|bout|round|fore|neath|tis|twas|cept|gainst|nother|kay|\\d\\ds?)(?!${LETTER})`;
const INNER_APOSTROPHE = [
  `(?<=${LETTER})['’](?=${LETTER})`,
  // A dropped g, as in "runnin'".
  `(?<=${LETTER}[^ae\\s]in| 'n| ’n)['’](?!${LETTER})`,
  `(?<=[ ‘])['’](?=${ELIDED_WORD})`,
].join('|');

/** Each body stops at the next opening mark, so that matching takes linear time. */
const QUOTATION = new RegExp(
  [
    '(?<!\\d)"[^"]*"',
    '[“”„][^“”„]*[“”]',
    '«[^«»]*»|»[^«»]*«|‹[^‹›]*›',
    '「[^「」]*」|『[^『』]*』|《[^《》]*》|＂[^＂]*＂',
    '‚[^‚‘]*‘',
    '`[^`\\n]+`',
    `(?<!${LETTER}|[\\d.,!?])['‘](?!\\s|${ELIDED_WORD})(?:[^'‘’\\n]|${INNER_APOSTROPHE})+['’](?!${LETTER})`,
  ].join('|'),
  'gi'
);

/** Returns each quotation with its marks. */
export function listQuotations(text: string): string[] {
  return text.match(QUOTATION) ?? [];
}

/**
 * Replaces each quotation with as many letters, so that indexes stay valid. A quotation that
 * also ends the surrounding sentence leaves a period.
 */
export function maskQuotations(text: string): string {
  return text.replace(QUOTATION, (quotation: string, index: number) => {
    const end = index + quotation.length;
    const isSentenceEnd =
      /[.!?]/.test(quotation.slice(-2)) && /^ \p{Lu}/u.test(text.slice(end, end + 2));
    return 'x'.repeat(quotation.length - 1) + (isSentenceEnd ? '.' : 'x');
  });
}
