import { generateAssistantReplyCallable } from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import type { LanguageModelDependencies } from '../languageModel';
import { generateAssistantReply } from './generateAssistantReply';

export function createAssistantFunctions({
  languageModel,
  languageModelSecrets,
}: LanguageModelDependencies): CallableFunctions {
  return implementCallable(
    generateAssistantReplyCallable,
    (request, caller) => generateAssistantReply(languageModel, request, caller),
    { secrets: languageModelSecrets, timeoutSeconds: 90 }
  );
}
