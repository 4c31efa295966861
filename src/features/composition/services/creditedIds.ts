import type { Line } from '@couplet/domain';

/** The author, then the latest other writer. A line that never held text has no credit. */
export function listCreditedIds(
  line: Pick<Line, 'authorId' | 'lastEditorId' | 'contributorIds'> | undefined,
  draftWriterId: string | null
): string[] {
  if (!line || line.contributorIds.length === 0) {
    return draftWriterId ? [draftWriterId] : [];
  }
  const editorId = [draftWriterId, line.lastEditorId, ...line.contributorIds].find(
    (id) => id !== null && id !== line.authorId
  );
  return editorId ? [line.authorId, editorId] : [line.authorId];
}
