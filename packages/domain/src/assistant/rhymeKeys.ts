/** Rewrites English spellings of one sound to one form. Upper case marks a long vowel. */
const SPELLING_RULES: readonly [RegExp, string][] = [
  [/^(y|thr|tw|sh|d|wh)(?:ou|ough|o|oe)$/, '$1U'],
  [/^(th|wh|w|b|sw)(?:ere|ear|eir)$/, '$1Ar'],
  [/^said$/, 'sed'],
  [/^again$/, 'en'],
  [/^(h|d|br|inst|r|thr|spr|ah)ead$/, '$1ed'],
  [/^[dn]?one$|^[sw]on$/, 'un'],
  [/^gone$|awn$/, 'on'],
  [/(?:oll|oul)$/, 'Ol'],
  [/(?:wo|[^aeiou][iu])r(?=[^aeiouy])/, 'ver'],
  [/^heart$/, 'hart'],
  [/^heard$/, 'herd'],
  [/^are$/, 'ar'],
  [/^([^aeiou]{1,2})e$/, '$1E'],
  [/^([^aeiou]+)y$/, '$1I'],
  [/eigh|ay|ai|ey$/, 'A'],
  [/igh|(?:ie|ye|eye|uy)(?=[sd]?$)/, 'I'],
  [/(?:ee|ea|ie)(?=[^aeiou]{0,2}(?:e?s|e)?$)/, 'E'],
  [/(?:oo|ew|ue)(?=[^aeiour]{0,2}(?:e?s|e)?$)/, 'U'],
  [/oor|our$|oar/, 'Or'],
  [/oa|ow(?=s?$)|ough$|^([^aeiou]+)o$/, '$1O'],
  [/c(?=es?$)|z/, 's'],
  [/ck/, 'k'],
  [/([ls])\1$/, '$1'],
];
const SILENT_E = /([aeiou]?)([^aeiouAEIOU]{1,2})e(s?)$/;
const LAST_SYLLABLE = /[aeiouy]+[^aeiouy]*$/i;
const LAST_TWO_SYLLABLES = /[aeiouy]+[^aeiouy]+[aeiouy]+[^aeiouy]*$/i;
/** These endings are unstressed, so a rhyme must start one syllable earlier. */
const UNSTRESSED_ENDING = /(?:ing|in|e[dnr]|ion|[aoi]s?|y)$/;
/** Greek, Cyrillic, Hebrew, Arabic and Indic scripts. */
const OTHER_ALPHABET = /[\u0370-\u0dff]/;
const MAX_ENDING_LENGTH = 12;

function getLatinRhymeKey(word: string): string {
  const sounds = SPELLING_RULES.reduce(
    (spelling, [pattern, sound]) => spelling.replace(pattern, sound),
    word
  ).replace(
    SILENT_E,
    (_ending, vowel: string, consonants: string, plural: string) =>
      (consonants.length === 1 ? vowel.toUpperCase() : vowel) + consonants + plural
  );
  const longEnding = UNSTRESSED_ENDING.test(sounds)
    ? LAST_TWO_SYLLABLES.exec(sounds)
    : null;
  return (longEnding ?? LAST_SYLLABLE.exec(sounds))?.[0] ?? sounds;
}

/**
 * Approximates the sound of a folded word's ending from its spelling: equal keys rhyme. A word
 * in a syllabic script, whose ending is mostly grammar, is its own key.
 */
export function getRhymeKey(word: string): string {
  const ending = word.slice(-MAX_ENDING_LENGTH);
  if (/^[a-z]+$/.test(ending)) {
    return getLatinRhymeKey(ending);
  }
  return OTHER_ALPHABET.test(ending) ? ending.slice(-2) : word;
}
