import { createAccountFunctions } from './account';
import { createAssistantFunctions } from './assistant';
import { createInvitationFunctions } from './invitations';
import type { LanguageModelDependencies } from './languageModel';
import { createMediaFunctions, type ObjectStorage } from './media';
import { createLyricsFunctions } from './lyrics';
import { createMemberFunctions } from './members';
import { createMoodBoardFunctions } from './moodboard';
import { createProfileFunctions } from './profile';
import { createProjectFunctions } from './project';
import { createSplitFunctions } from './splits';
import { createTranslationFunctions } from './translation';
import { createVersionFunctions } from './versions';

export interface FunctionDependencies extends LanguageModelDependencies {
  objectStorage: ObjectStorage;
}

/** Returns every Cloud Function by its deployed name. */
export function createFunctions({
  objectStorage,
  ...languageModelDependencies
}: FunctionDependencies): Record<string, unknown> {
  return {
    ...createProfileFunctions(),
    ...createAccountFunctions(objectStorage),
    ...createProjectFunctions(objectStorage),
    ...createMediaFunctions(objectStorage),
    ...createMoodBoardFunctions(objectStorage),
    ...createLyricsFunctions(),
    ...createVersionFunctions(),
    ...createAssistantFunctions(languageModelDependencies),
    ...createTranslationFunctions(languageModelDependencies),
    ...createMemberFunctions(),
    ...createSplitFunctions(),
    ...createInvitationFunctions(),
  };
}
