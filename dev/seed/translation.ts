import {
  buildEditedLine,
  buildSourceSections,
  COLLECTIONS,
  getTranslationId,
} from '@couplet/domain';

import { readLyricSections } from '../../functions/src/lyrics';
import { setStoredDocument } from '../backend';
import type { SeedData } from './seedData';

const SPANISH_BY_SOURCE_TEXT: Record<string, string> = {
  'So I leave the porch light on': 'Y dejo la luz del porche encendida',
  'Burning money until dawn': 'Quemando dinero hasta que llega el día',
  'If you’re only passing through': 'Por si solo vas de paso',
  'It’s a little moon for you': 'Es una lunita para ti',
};

/** The chorus is translated by hand, and Generate fills in the other lines. */
export async function seedTranslation({ writers, songs }: SeedData): Promise<void> {
  const key = { projectId: songs.porchLight.id, language: 'es' } as const;
  const editedLines = buildSourceSections(await readLyricSections(key.projectId))
    .flatMap(({ lines }) => lines)
    .flatMap(({ id, sourceText, sourceHash }) => {
      const text = SPANISH_BY_SOURCE_TEXT[sourceText];
      return text ? [[id, buildEditedLine(text, sourceHash)]] : [];
    });
  await setStoredDocument(COLLECTIONS.translations(writers.tess.id), {
    ...key,
    id: getTranslationId(key),
    selectedAt: Date.now(),
    lines: Object.fromEntries(editedLines),
  });
}
