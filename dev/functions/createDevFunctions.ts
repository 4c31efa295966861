import {
  createFunctions,
  type FunctionDependencies,
} from '../../functions/src/createFunctions';
import { createDevLanguageModel } from './createDevLanguageModel';
import { createDevObjectStorage } from './createDevObjectStorage';

/** The production functions with the development implementations of their dependencies. */
export function createDevFunctions(
  overrides: Partial<FunctionDependencies> = {}
): Record<string, unknown> {
  return createFunctions({
    objectStorage: createDevObjectStorage(),
    languageModel: createDevLanguageModel(),
    languageModelSecrets: [],
    ...overrides,
  });
}
