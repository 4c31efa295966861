import { approveSplitCallable, proposeSplitCallable } from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { approveSplit } from './approveSplit';
import { proposeSplit } from './proposeSplit';

export { invalidateSplit } from './proposalDocuments';

export function createSplitFunctions(): CallableFunctions {
  return {
    ...implementCallable(proposeSplitCallable, proposeSplit),
    ...implementCallable(approveSplitCallable, approveSplit),
  };
}
