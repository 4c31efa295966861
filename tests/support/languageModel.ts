import type { CompletionRequest, LanguageModel } from '../../functions/src/languageModel';

export interface ScriptedLanguageModel extends LanguageModel {
  requests: CompletionRequest[];
}

/** Returns or throws `outputs` in order, repeating the last, and records each request. */
export function createScriptedLanguageModel(
  ...outputs: [string | Error, ...(string | Error)[]]
): ScriptedLanguageModel {
  const requests: CompletionRequest[] = [];
  return {
    requests,
    async generateText(request) {
      const output = outputs[Math.min(requests.length, outputs.length - 1)];
      requests.push(request);
      if (typeof output !== 'string') {
        throw output;
      }
      return output;
    },
  };
}
