import { union } from 'es-toolkit';

import { isActive, type LineEdit } from './edits';
import type { Line } from './types';

export type Credit = Pick<Line, 'authorId' | 'lastEditorId' | 'contributorIds'>;

interface CreditSources {
  callerId: string;
  /** The stored line. For an insert, its `sourceLineId` line. */
  baseLine: Line | undefined;
  /** The line whose text this one receives in a merge. */
  mergedLine: Line | undefined;
  /** Who wrote the new text. `null` when the text only moved or did not change. */
  editorId: string | null;
}

function hasHeldText(line: Line | undefined): line is Line {
  return line !== undefined && (line.text !== '' || line.contributorIds.length > 0);
}

function joinWithoutWhitespace(texts: (string | undefined)[]): string {
  return texts.join('').replace(/\s/g, '');
}

/** Whether a pair of edits is a split or a merge that adds and removes no character. */
export function isRearrangement(
  edits: readonly LineEdit[],
  getLine: (id: string) => Line | undefined
): boolean {
  const textsBefore = edits.map(({ id }) =>
    isActive(getLine(id)) ? getLine(id)?.text : ''
  );
  const textsAfter = edits.map(({ content }) =>
    content?.isDeleted ? '' : content?.text
  );
  return (
    edits.length === 2 &&
    joinWithoutWhitespace(textsBefore) === joinWithoutWhitespace(textsAfter)
  );
}

/** Credit comes from the caller and from stored lines, never from a request's fields. */
export function deriveCredit(
  text: string,
  { callerId, baseLine, mergedLine, editorId }: CreditSources
): Credit {
  const writtenLines = [baseLine, mergedLine].filter(hasHeldText);
  const [firstLine] = writtenLines;
  if (!firstLine) {
    return {
      authorId: callerId,
      lastEditorId: callerId,
      contributorIds: text === '' ? [] : [callerId],
    };
  }
  return {
    authorId: firstLine.authorId,
    lastEditorId: editorId ?? firstLine.lastEditorId,
    contributorIds: union(
      writtenLines.flatMap((line) => [line.authorId, ...line.contributorIds]),
      editorId ? [editorId] : []
    ),
  };
}
