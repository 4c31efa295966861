import type { CallableOptions } from 'firebase-functions/https';

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface CompletionRequest {
  messages: readonly ChatMessage[];
  /** `json` asks for one JSON object, which the messages must describe and call "JSON". */
  responseFormat: 'text' | 'json';
  /** Includes the hidden tokens of a reasoning model. */
  maxOutputTokens: number;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
}

export type LanguageModelFailure =
  /** No complete response within `timeoutMs`. */
  | 'timeout'
  /** HTTP 429. */
  | 'rateLimited'
  /** A network error or HTTP 5xx. */
  | 'unavailable'
  /** Any other HTTP error, such as a wrong key or model name. */
  | 'requestRejected'
  /** The body is not a chat completion. */
  | 'invalidResponse'
  /** The model or its content filter declined. */
  | 'refusal'
  | 'emptyContent'
  /** The output reached `maxOutputTokens`. */
  | 'truncated';

export class LanguageModelError extends Error {
  override readonly name = 'LanguageModelError';
  readonly failure: LanguageModelFailure;

  constructor(failure: LanguageModelFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failure = failure;
  }
}

export interface LanguageModel {
  /** Resolves to complete, non-empty text, or rejects with a LanguageModelError. Never retries. */
  generateText: (request: CompletionRequest) => Promise<string>;
}

export interface LanguageModelDependencies {
  languageModel: LanguageModel;
  /** The `secrets` option of every function that calls `languageModel`. */
  languageModelSecrets: NonNullable<CallableOptions['secrets']>;
}
