import { mapValues } from 'es-toolkit';

import type { ChatMessage } from '../../../functions/src/languageModel';
import type { TranslationPrompt } from '../../../functions/src/translation/prompt';

/** Translates nothing: it returns each line behind a marker, such as "[es sample]". */
export function writeSampleTranslation(messages: readonly ChatMessage[]): string {
  const { language, lines }: TranslationPrompt = JSON.parse(
    messages.at(-1)?.content ?? ''
  );
  return JSON.stringify({
    lines: mapValues(lines, (text) => `[${language} sample] ${text}`),
  });
}
