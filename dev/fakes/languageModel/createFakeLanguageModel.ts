import type { LanguageModel } from '../../../functions/src/languageModel';
import { writeCoachingReply } from './writeCoachingReply';

/** Answers from scripts, without a network. */
export function createFakeLanguageModel(): LanguageModel {
  return {
    async generateText({ messages }) {
      return writeCoachingReply(messages);
    },
  };
}
