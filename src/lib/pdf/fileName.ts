/** At four bytes each, the title leaves room for the rest in a 255-byte file name. */
const MAX_TITLE_CODE_POINTS = 50;

const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N}&'’(),-]+/gu;

function toSafeText(text: string): string {
  return text.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').trim();
}

/** "Porch Light - Split sheet.pdf". A title with no letter or digit is left out. */
export function buildPdfFileName(title: string, kind: string): string {
  const safeTitle = Array.from(toSafeText(title))
    .slice(0, MAX_TITLE_CODE_POINTS)
    .join('');
  const parts = /[\p{L}\p{N}]/u.test(safeTitle) ? [safeTitle.trim(), kind] : [kind];
  return `${parts.map(toSafeText).join(' - ')}.pdf`;
}
