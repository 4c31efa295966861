import { COLLECTIONS, type Line, type Project } from '@couplet/domain';

import { createUniqueId, setStoredDocument } from './backend';

/** Stores one line, written by the project's owner unless `fields` says otherwise, in a new verse. */
export async function createVerseLine(
  project: Project,
  fields: Partial<Line>
): Promise<Line> {
  const authorId = fields.authorId ?? project.ownerId;
  const line: Line = {
    id: createUniqueId(),
    sectionId: createUniqueId(),
    position: 'a0',
    text: 'Salt on the window frame',
    authorId,
    lastEditorId: authorId,
    contributorIds: [authorId],
    rev: 1,
    updatedAt: Date.now(),
    deletedAt: null,
    ...fields,
  };
  await setStoredDocument(COLLECTIONS.sections(project.id), {
    id: line.sectionId,
    kind: 'verse',
    position: 'a0',
    rev: 1,
    deletedAt: null,
  });
  await setStoredDocument(COLLECTIONS.lines(project.id), line);
  return line;
}
