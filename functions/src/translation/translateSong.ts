import {
  buildSourceSections,
  formatLyricsAsText,
  TRANSLATION_TIMEOUT_MS,
  type LanguageTag,
  type LyricSection,
  type TranslatedLineById,
} from '@couplet/domain';
import { chunk, retry } from 'es-toolkit';

import { LanguageModelError, type LanguageModel } from '../languageModel';
import { buildChunks } from './buildChunks';
import { parseTranslatedTexts } from './parseTranslatedTexts';
import { buildTranslationMessages, type SongContext } from './prompt';

const CHUNK_TIMEOUT_MS = 60_000;
const CONCURRENT_CHUNK_COUNT = 5;
const MAX_OUTPUT_TOKENS = 8_000;

interface SongRequest {
  sections: readonly LyricSection[];
  language: LanguageTag;
  lineIds: readonly string[];
}

function isInvalidResponse(error: unknown): boolean {
  return error instanceof LanguageModelError && error.failure === 'invalidResponse';
}

async function translateChunk(
  languageModel: LanguageModel,
  context: SongContext,
  sourceTexts: readonly string[],
  deadline: number
): Promise<[string, string][]> {
  const timeoutMs = Math.min(CHUNK_TIMEOUT_MS, deadline - Date.now());
  if (timeoutMs <= 0) {
    throw new LanguageModelError('timeout', `song exceeded ${TRANSLATION_TIMEOUT_MS} ms`);
  }
  const output = await languageModel.generateText({
    messages: buildTranslationMessages(context, sourceTexts),
    responseFormat: 'json',
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    timeoutMs,
  });
  return parseTranslatedTexts(output, sourceTexts);
}

/** Resolves to every requested line that holds text, or rejects with a LanguageModelError. */
export async function translateSong(
  languageModel: LanguageModel,
  { sections, language, lineIds }: SongRequest
): Promise<TranslatedLineById> {
  const deadline = Date.now() + TRANSLATION_TIMEOUT_MS;
  const context = { language, song: formatLyricsAsText(sections) };
  const requestedIds = new Set(lineIds);
  const linesBySection = buildSourceSections(sections).map(({ lines }) =>
    lines.filter(({ id }) => requestedIds.has(id))
  );

  const textPairs: [string, string][] = [];
  for (const batch of chunk(buildChunks(linesBySection), CONCURRENT_CHUNK_COUNT)) {
    const results = await Promise.all(
      batch.map((sourceTexts) =>
        retry(() => translateChunk(languageModel, context, sourceTexts, deadline), {
          retries: 1,
          shouldRetry: isInvalidResponse,
        })
      )
    );
    textPairs.push(...results.flat());
  }

  const textBySourceText = new Map(textPairs);
  return Object.fromEntries(
    linesBySection
      .flat()
      .map(({ id, sourceText, sourceHash }) => [
        id,
        { text: textBySourceText.get(sourceText) ?? '', sourceHash, isEdited: false },
      ])
  );
}
