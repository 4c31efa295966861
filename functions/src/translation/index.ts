import { TRANSLATION_TIMEOUT_MS, translateLyricsCallable } from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import type { LanguageModelDependencies } from '../languageModel';
import { translateLyrics } from './translateLyrics';

/** Covers the reads before the model's deadline starts, and the refund after it. */
const TIMEOUT_MARGIN_SECONDS = 30;

export function createTranslationFunctions({
  languageModel,
  languageModelSecrets,
}: LanguageModelDependencies): CallableFunctions {
  return implementCallable(
    translateLyricsCallable,
    (request, caller) => translateLyrics(languageModel, request, caller),
    {
      secrets: languageModelSecrets,
      timeoutSeconds: TRANSLATION_TIMEOUT_MS / 1000 + TIMEOUT_MARGIN_SECONDS,
    }
  );
}
