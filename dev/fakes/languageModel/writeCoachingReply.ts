import type { ChatMessage } from '../../../functions/src/languageModel';

export function writeCoachingReply(messages: readonly ChatMessage[]): string {
  return `What do you want a listener to feel after ${messages.length} lines?`;
}
