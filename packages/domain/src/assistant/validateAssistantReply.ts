import { checkHasVerse } from './detectVerse';
import { formatReplyAsPlainText } from './markdown';
import { listQuotations } from './quotations';
import { splitSentences } from './sentences';
import { countWords } from './words';

const MAX_QUOTATION_WORD_COUNT = 12;

/** Shown when the model fails twice to give a valid reply. */
export const FALLBACK_ASSISTANT_REPLY =
  "Let's try a different angle — what is this song about for you?";

export type InvalidReplyReason = 'singableLines' | 'longQuotation' | 'noQuestion';

type ReplyValidation = { isValid: true } | { isValid: false; reason: InvalidReplyReason };

/** Checks a model's raw reply, Markdown included, in time linear in its length. */
export function validateAssistantReply(reply: string): ReplyValidation {
  if (checkHasVerse(reply)) {
    return { isValid: false, reason: 'singableLines' };
  }
  const plainText = formatReplyAsPlainText(reply);
  if (
    listQuotations(plainText).some((text) => countWords(text) > MAX_QUOTATION_WORD_COUNT)
  ) {
    return { isValid: false, reason: 'longQuotation' };
  }
  if (!splitSentences(plainText).some((sentence) => sentence.isQuestion)) {
    return { isValid: false, reason: 'noQuestion' };
  }
  return { isValid: true };
}
