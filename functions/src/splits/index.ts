import {
  approveSplitCallable,
  getCreditDetailsCallable,
  proposeSplitCallable,
} from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { approveSplit } from './approveSplit';
import { getCreditDetails } from './getCreditDetails';
import { proposeSplit } from './proposeSplit';

export { invalidateSplit } from './proposalDocuments';

export function createSplitFunctions(): CallableFunctions {
  return {
    ...implementCallable(proposeSplitCallable, proposeSplit),
    ...implementCallable(approveSplitCallable, approveSplit),
    ...implementCallable(getCreditDetailsCallable, getCreditDetails),
  };
}
