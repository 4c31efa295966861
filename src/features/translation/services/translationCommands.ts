import {
  buildTranslatedSections,
  listPendingLineIds,
  translateLyricsCallable,
  TRANSLATION_TIMEOUT_MS,
  type LineChange,
  type SourceSection,
  type TranslatedLineById,
  type TranslationKey,
} from '@couplet/domain';
import { difference } from 'es-toolkit';

import { flushLyrics } from '@/features/lyrics';
import { callFunction } from '@/lib/firebase';
import type { Session } from '@/lib/session';

import { changeTranslationMutation, readTranslations } from './translationDocuments';

/** Longer than the function's timeout, so that the server's answer arrives first. */
const REQUEST_TIMEOUT_MS = TRANSLATION_TIMEOUT_MS + 60_000;

export function readLines(
  session: Session,
  { projectId, language }: TranslationKey
): TranslatedLineById {
  const translations = readTranslations(session, projectId);
  return (
    translations.find((translation) => translation.language === language)?.lines ?? {}
  );
}

export function setLanguageSelected(
  session: Session,
  key: TranslationKey,
  isSelected: boolean
): void {
  session.mutationQueue.enqueue(changeTranslationMutation, {
    ...key,
    type: 'select',
    selectedAt: isSelected ? Date.now() : null,
  });
}

export function saveLineChange(
  session: Session,
  key: TranslationKey,
  sections: readonly SourceSection[],
  change: LineChange
): void {
  const deletedLineIds = difference(
    Object.keys(readLines(session, key)),
    sections.flatMap(({ lines }) => lines.map(({ id }) => id))
  );
  session.mutationQueue.enqueue(changeTranslationMutation, {
    ...key,
    ...change,
    deletedLineIds,
  });
}

/** Lets generation replace a hand-edited line. Its text stays until the new one arrives. */
export function releaseEditedLine(
  session: Session,
  key: TranslationKey,
  sections: readonly SourceSection[],
  lineId: string
): void {
  const editedLine = readLines(session, key)[lineId];
  if (editedLine) {
    const line = { ...editedLine, isEdited: false };
    saveLineChange(session, key, sections, { type: 'edit', lineId, line });
  }
}

/** Translates the new and changed lines only. */
export async function generateTranslation(
  session: Session,
  key: TranslationKey,
  sections: readonly SourceSection[]
): Promise<void> {
  const lineIds = listPendingLineIds(
    buildTranslatedSections(sections, readLines(session, key))
  );
  if (lineIds.length === 0) {
    return;
  }
  await flushLyrics(session, key.projectId);
  const lines = await callFunction(
    session,
    translateLyricsCallable,
    { ...key, lineIds },
    REQUEST_TIMEOUT_MS
  );
  saveLineChange(session, key, sections, { type: 'generate', lines });
}
