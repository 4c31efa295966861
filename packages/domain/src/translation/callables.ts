import { array, object, string } from 'yup';

import { defineCallable, idSchema, LIMITS } from '../core';
import { LANGUAGE_TAGS } from './languages';
import type { TranslatedLineById } from './types';

/** The time that the server allows the language model for one whole request. */
export const TRANSLATION_TIMEOUT_MS = 480_000;

/** Translates `lineIds` into one language and stores nothing. Skips blank and deleted lines. */
export const translateLyricsCallable = defineCallable(
  'translateLyrics',
  object({
    projectId: idSchema,
    language: string().required().oneOf(LANGUAGE_TAGS),
    lineIds: array(idSchema).required().min(1).max(LIMITS.lineCount),
  })
).returning<TranslatedLineById>();
