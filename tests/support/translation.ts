import {
  COLLECTIONS,
  getTranslationId,
  type LanguageTag,
  type TranslatedLineById,
} from '@couplet/domain';

import { setStoredDocument } from './backend';

/** Stores a selected language. Languages show in the order of these calls. */
export async function createTranslation(
  uid: string,
  projectId: string,
  language: LanguageTag,
  lines: TranslatedLineById = {}
): Promise<void> {
  await setStoredDocument(COLLECTIONS.translations(uid), {
    id: getTranslationId({ projectId, language }),
    projectId,
    language,
    selectedAt: Date.now(),
    lines,
  });
}
