import {
  moveMoodItemCallable,
  removeMoodItemCallable,
  saveMoodItemCallable,
  setMainTrackCallable,
} from '@couplet/domain';

import { implementCallable, type CallableFunctions } from '../core';
import type { ObjectStorage } from '../media';
import { moveMoodItem, removeMoodItem, saveMoodItem } from './moodItems';
import { setMainTrack } from './setMainTrack';

export function createMoodBoardFunctions(
  objectStorage: ObjectStorage
): CallableFunctions {
  return {
    ...implementCallable(saveMoodItemCallable, saveMoodItem),
    ...implementCallable(moveMoodItemCallable, moveMoodItem),
    ...implementCallable(removeMoodItemCallable, (request, caller) =>
      removeMoodItem(objectStorage, request, caller)
    ),
    ...implementCallable(setMainTrackCallable, setMainTrack),
  };
}
