import { collapseWhitespace, LIMITS } from '@couplet/domain';
import { attempt, isPlainObject, range, xor } from 'es-toolkit';

import { LanguageModelError } from '../languageModel';
import { getPromptLineId } from './prompt';

function createOutputError(problem: string): LanguageModelError {
  return new LanguageModelError('invalidResponse', `translation output ${problem}`);
}

/** Ignores what models put around the object, such as a code fence. */
function parseLines(output: string): Record<string, unknown> {
  const json = output.slice(output.indexOf('{'), output.lastIndexOf('}') + 1);
  const [, value] = attempt((): unknown => JSON.parse(json));
  if (!isPlainObject(value) || !isPlainObject(value.lines)) {
    throw createOutputError('is not a JSON object with a "lines" object');
  }
  return value.lines;
}

/** Pairs each source text with its translation. Throws unless `output` holds exactly the requested ids. */
export function parseTranslatedTexts(
  output: string,
  sourceTexts: readonly string[]
): [string, string][] {
  const lines = parseLines(output);
  const expectedIds = range(sourceTexts.length).map(getPromptLineId);
  const mismatchCount = xor(expectedIds, Object.keys(lines)).length;
  if (mismatchCount > 0) {
    throw createOutputError(`has ${mismatchCount} missing or unrequested line ids`);
  }
  return sourceTexts.map((sourceText, index) => {
    const id = getPromptLineId(index);
    const value = lines[id];
    const text = typeof value === 'string' ? collapseWhitespace(value) : '';
    if (text === '' || text.length > LIMITS.translatedLineLength) {
      throw createOutputError(
        `has ${text.length} characters for line ${id}, expected 1 to ${LIMITS.translatedLineLength}`
      );
    }
    return [sourceText, text];
  });
}
