import { omit, partition, pickBy, sortBy } from 'es-toolkit';

import { collapseWhitespace, LIMITS, truncateText } from '../core';
import type { LanguageTag } from './languages';
import type { TranslatedLine, TranslatedLineById, Translation } from './types';

export type LineChange =
  | { type: 'edit'; lineId: string; line: TranslatedLine }
  | { type: 'generate'; lines: TranslatedLineById };

export type TranslationKey = Pick<Translation, 'projectId' | 'language'>;

/** Applies to whatever is stored, so that edits from two devices both survive. */
export type TranslationChange = TranslationKey &
  (
    | { type: 'select'; selectedAt: number | null }
    /** `deletedLineIds` are translated lines that the song no longer has. */
    | (LineChange & { deletedLineIds: string[] })
  );

export function getTranslationId({ projectId, language }: TranslationKey): string {
  return `${projectId}_${language}`;
}

/** Clearing a line hands it back to generation. */
export function buildEditedLine(typedText: string, sourceHash: number): TranslatedLine {
  const text = truncateText(collapseWhitespace(typedText), LIMITS.translatedLineLength);
  return { text, sourceHash, isEdited: text !== '' };
}

function applyLineChange(
  lines: TranslatedLineById,
  change: LineChange
): TranslatedLineById {
  if (change.type === 'edit') {
    return { ...lines, [change.lineId]: change.line };
  }
  const editedLineIds = Object.keys(pickBy(lines, ({ isEdited }) => isEdited));
  return { ...lines, ...omit(change.lines, editedLineIds) };
}

/** A deleted lyric can be restored, so its translation goes only to make room, hand edits last. */
function evictDeletedLines(
  lines: TranslatedLineById,
  deletedLineIds: readonly string[]
): TranslatedLineById {
  const excessCount = Math.max(0, Object.keys(lines).length - LIMITS.lineCount);
  const [editedIds, generatedIds] = partition(
    deletedLineIds.filter((id) => id in lines),
    (id) => lines[id]?.isEdited
  );
  return omit(lines, [...generatedIds, ...editedIds].slice(0, excessCount));
}

export function applyTranslationChange(
  stored: Translation | undefined,
  change: TranslationChange
): Translation {
  const translation = stored ?? {
    id: getTranslationId(change),
    projectId: change.projectId,
    language: change.language,
    selectedAt: null,
    lines: {},
  };
  if (change.type === 'select') {
    return { ...translation, selectedAt: change.selectedAt };
  }
  const lines = applyLineChange(translation.lines, change);
  return { ...translation, lines: evictDeletedLines(lines, change.deletedLineIds) };
}

export function canSelectLanguage(selectedLanguages: readonly LanguageTag[]): boolean {
  return selectedLanguages.length < LIMITS.translationLanguageCount;
}

/** In the order of selection. Two offline devices can together select more than the limit. */
export function listSelectedTranslations(
  translations: readonly Translation[]
): Translation[] {
  const selected = translations.filter(({ selectedAt }) => selectedAt !== null);
  return sortBy(selected, ['selectedAt']).slice(0, LIMITS.translationLanguageCount);
}
