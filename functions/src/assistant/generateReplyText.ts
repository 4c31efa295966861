import {
  FALLBACK_ASSISTANT_REPLY,
  formatReplyAsPlainText,
  validateAssistantReply,
  type AssistantMessage,
} from '@couplet/domain';
import { error as logError } from 'firebase-functions/logger';

import { createCallableError } from '../core';
import {
  LanguageModelError,
  type ChatMessage,
  type LanguageModel,
  type LanguageModelFailure,
} from '../languageModel';
import { buildChatMessages, type CoachingInput } from './prompt';

const ATTEMPT_TIMEOUT_MS = 30_000;
/** Far above a reply's length, to leave room for a reasoning model's hidden tokens. */
const MAX_OUTPUT_TOKENS = 2_000;
/** The model answered, but with nothing to show. Every other failure is an outage. */
const UNUSABLE_OUTPUT_FAILURES: LanguageModelFailure[] = [
  'refusal',
  'emptyContent',
  'truncated',
];

/** Resolves to an empty string, which is an invalid reply, for unusable output. */
async function requestReply(
  languageModel: LanguageModel,
  messages: ChatMessage[]
): Promise<string> {
  try {
    return await languageModel.generateText({
      messages,
      responseFormat: 'text',
      maxOutputTokens: MAX_OUTPUT_TOKENS,
      timeoutMs: ATTEMPT_TIMEOUT_MS,
    });
  } catch (error) {
    if (!(error instanceof LanguageModelError)) {
      throw error;
    }
    logError(`assistant request failed with ${error.failure}`, error);
    if (UNUSABLE_OUTPUT_FAILURES.includes(error.failure)) {
      return '';
    }
    throw createCallableError(
      'assistantUnavailable',
      `language model failure: ${error.failure}`
    );
  }
}

/** Retries an invalid reply once, and then falls back. */
export async function generateReplyText(
  languageModel: LanguageModel,
  history: readonly AssistantMessage[],
  input: CoachingInput
): Promise<string> {
  const firstReply = await requestReply(languageModel, buildChatMessages(history, input));
  const validation = validateAssistantReply(firstReply);
  if (validation.isValid) {
    return formatReplyAsPlainText(firstReply);
  }
  const secondReply = await requestReply(
    languageModel,
    buildChatMessages(history, input, validation.reason)
  );
  return validateAssistantReply(secondReply).isValid
    ? formatReplyAsPlainText(secondReply)
    : FALLBACK_ASSISTANT_REPLY;
}
