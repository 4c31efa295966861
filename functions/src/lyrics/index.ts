import { applyLyricEditsCallable } from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import { applyLyricEdits } from './applyLyricEdits';

export { readActiveLyrics, readLyricSections } from './readLyricSections';

export function createLyricsFunctions(): CallableFunctions {
  return implementCallable(applyLyricEditsCallable, applyLyricEdits);
}
