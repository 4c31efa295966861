import {
  createChatCompletionsModel,
  type LanguageModel,
} from '../../functions/src/languageModel';
import { createFakeLanguageModel } from '../fakes/languageModel/createFakeLanguageModel';

/** The production implementation when LANGUAGE_MODEL_BASE_URL is set, and otherwise the fake. */
export function createDevLanguageModel(): LanguageModel {
  const baseUrl = process.env.LANGUAGE_MODEL_BASE_URL;
  if (!baseUrl) {
    return createFakeLanguageModel();
  }
  return createChatCompletionsModel(() => ({
    baseUrl,
    modelName: process.env.LANGUAGE_MODEL_NAME ?? '',
    apiKey: process.env.LANGUAGE_MODEL_API_KEY ?? '',
  }));
}
