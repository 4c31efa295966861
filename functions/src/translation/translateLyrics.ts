import type {
  Profile,
  RequestOf,
  TranslatedLineById,
  translateLyricsCallable,
} from '@couplet/domain';
import { warn } from 'firebase-functions/logger';

import { createCallableError, readActiveProject, runWithRateLimit } from '../core';
import { LanguageModelError, type LanguageModel } from '../languageModel';
import { readLyricSections } from '../lyrics';
import { translateSong } from './translateSong';

export async function translateLyrics(
  languageModel: LanguageModel,
  { projectId, language, lineIds }: RequestOf<typeof translateLyricsCallable>,
  caller: Profile
): Promise<TranslatedLineById> {
  await readActiveProject(projectId, caller.id);
  const sections = await readLyricSections(projectId);
  try {
    return await runWithRateLimit(caller.id, 'translation', () =>
      translateSong(languageModel, { sections, language, lineIds })
    );
  } catch (error) {
    if (error instanceof LanguageModelError) {
      const message = `translation of project ${projectId} into ${language} failed: ${error.failure}`;
      warn(message, error);
      throw createCallableError('translationUnavailable', message);
    }
    throw error;
  }
}
