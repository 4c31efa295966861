import { array, object, string, type InferType } from 'yup';

import {
  LanguageModelError,
  type CompletionRequest,
  type LanguageModel,
  type LanguageModelFailure,
} from './languageModel';

export interface ChatCompletionsConfig {
  /** The URL that precedes `/chat/completions`, usually ending in `/v1`. */
  baseUrl: string;
  modelName: string;
  /** Empty for a server without authentication. */
  apiKey: string;
}

const choiceSchema = object({
  finish_reason: string().nullable(),
  message: object({
    content: string().nullable(),
    refusal: string().nullable(),
  }).required(),
});
const completionSchema = object({ choices: array(choiceSchema).required() });

type Choice = InferType<typeof choiceSchema>;

/** Self-hosted reasoning models can put their reasoning before the answer. */
const LEADING_REASONING = /^\s*<think>.*?<\/think>/s;

async function postCompletionRequest(
  { baseUrl, modelName, apiKey }: ChatCompletionsConfig,
  { messages, responseFormat, maxOutputTokens, timeoutMs }: CompletionRequest
): Promise<{ status: number; body: string }> {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(`${baseUrl.replace(/\/$/, '')}/chat/completions`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        ...(apiKey && { Authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify({
        model: modelName,
        messages,
        max_completion_tokens: maxOutputTokens,
        ...(responseFormat === 'json' && { response_format: { type: 'json_object' } }),
      }),
      signal,
    });
    return { status: response.status, body: await response.text() };
  } catch (cause) {
    throw signal.aborted
      ? new LanguageModelError('timeout', `no response within ${timeoutMs} ms`, { cause })
      : new LanguageModelError('unavailable', `request to ${baseUrl} failed`, { cause });
  }
}

function getHttpFailure(status: number): LanguageModelFailure {
  if (status === 429) {
    return 'rateLimited';
  }
  return status >= 500 ? 'unavailable' : 'requestRejected';
}

function parseFirstChoice(body: string): Choice {
  try {
    const { choices } = completionSchema.validateSync(JSON.parse(body), { strict: true });
    return choiceSchema.required().validateSync(choices[0], { strict: true });
  } catch {
    // The parser's error is omitted because it quotes the body, which can hold lyrics.
    throw new LanguageModelError(
      'invalidResponse',
      `body of ${body.length} characters is not a chat completion with a choice`
    );
  }
}

function getChoiceText({ finish_reason: finishReason, message }: Choice): string {
  if (message.refusal || finishReason === 'content_filter') {
    throw new LanguageModelError('refusal', `refused with finish_reason ${finishReason}`);
  }
  if (finishReason === 'length') {
    throw new LanguageModelError('truncated', 'output reached max_completion_tokens');
  }
  const text = message.content?.replace(LEADING_REASONING, '').trim();
  if (!text) {
    throw new LanguageModelError(
      'emptyContent',
      `message.content is empty with finish_reason ${finishReason}`
    );
  }
  return text;
}

/** `getConfig` runs per request, because secrets are unreadable while functions are deployed. */
export function createChatCompletionsModel(
  getConfig: () => ChatCompletionsConfig
): LanguageModel {
  return {
    async generateText(request) {
      const config = getConfig();
      const { status, body } = await postCompletionRequest(config, request);
      if (status !== 200) {
        throw new LanguageModelError(
          getHttpFailure(status),
          `${config.baseUrl} answered HTTP ${status} for model ${config.modelName}`
        );
      }
      return getChoiceText(parseFirstChoice(body));
    },
  };
}
