import { maskQuotations } from './quotations';

interface Sentence {
  /** Includes the whitespace that follows, so that the sentences join to the input. */
  text: string;
  isQuestion: boolean;
}

/** The period of a list number ends no sentence. */
const SENTENCE_END = /(?:(?<!^\d{1,2})[.!?؟।][)\]]?(?=\s)|[。！？]+|\n)\s*/gm;

const URL_PATH = /(?:https?:\/\/|\.[a-z]{2,6}\/)\S*[^\s?!.,)]/g;

const QUESTION_MARK = new RegExp(
  [
    // A URL's query follows its question mark without a space.
    '(?<!\\()\\?(?![\\w%&=#])',
    '[？؟‽⁇⁈⁉՞፧\\u037e]',
    // Greek is typed with a semicolon, and formal Japanese asks with a particle.
    '[ά-ώ];',
    '(?:す|せん|ょう|した)か。',
  ].join('|')
);

/** American punctuation moves a question's own mark into a final quotation. */
const INTERROGATIVE_OPENING =
  /^(?:[•\d.)]{1,3} )?(?:what|which|who|whose|why|how|where|is|are|does|did|do you|could|would|can|should)\b(?! (?:i|we)\b)/i;
const FINAL_QUOTED_QUESTION_MARK = /\?["”'’]$/;

function checkIsQuestion(text: string, maskedText: string): boolean {
  return (
    (QUESTION_MARK.test(maskedText) && /\p{L}/u.test(text)) ||
    (INTERROGATIVE_OPENING.test(text) && FINAL_QUOTED_QUESTION_MARK.test(text.trimEnd()))
  );
}

/** A question mark within a quotation or a URL makes no question. */
export function splitSentences(plainText: string): Sentence[] {
  const maskedText = maskQuotations(plainText).replace(URL_PATH, (path) =>
    path.replaceAll('?', 'x')
  );
  const ends = Array.from(
    maskedText.matchAll(SENTENCE_END),
    (match) => match.index + match[0].length
  );
  return [...ends, plainText.length].flatMap((end, index) => {
    const start = ends[index - 1] ?? 0;
    const text = plainText.slice(start, end);
    const isQuestion = checkIsQuestion(text, maskedText.slice(start, end));
    return text === '' ? [] : { text, isQuestion };
  });
}
