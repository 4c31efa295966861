import { restoreVersionCallable, saveVersionCallable } from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { restoreVersion } from './restoreVersion';
import { saveVersion } from './saveVersion';

export { writeVersion } from './versionDocuments';

export function createVersionFunctions(): CallableFunctions {
  return {
    ...implementCallable(saveVersionCallable, saveVersion),
    ...implementCallable(restoreVersionCallable, restoreVersion),
  };
}
