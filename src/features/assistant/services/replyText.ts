import { splitSentences } from '@couplet/domain';

/** The questions of a reply, one per line. */
export function extractQuestions(replyText: string): string {
  return splitSentences(replyText)
    .filter(({ isQuestion }) => isQuestion)
    .map(({ text }) => text.trim())
    .join('\n');
}
