import { createFunctions } from '../../functions/src/createFunctions';

/** The production functions with the development implementations of their dependencies. */
export function createDevFunctions(): Record<string, unknown> {
  return createFunctions();
}
