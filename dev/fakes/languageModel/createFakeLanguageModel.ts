import type { LanguageModel } from '../../../functions/src/languageModel';
import { writeCoachingReply } from './writeCoachingReply';
import { writeSampleTranslation } from './writeSampleTranslation';

/** Answers from scripts, without a network. */
export function createFakeLanguageModel(): LanguageModel {
  return {
    async generateText({ messages, responseFormat }) {
      return responseFormat === 'json'
        ? writeSampleTranslation(messages)
        : writeCoachingReply(messages);
    },
  };
}
