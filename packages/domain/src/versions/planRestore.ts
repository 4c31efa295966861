import { isEqual, omit } from 'es-toolkit';

import type { Line, LyricDocuments, Section } from '../lyrics';

/** A document that the snapshot lacks is deleted; the others take the snapshot's state. */
function getTarget<Document extends Line | Section>(
  stored: Document,
  snapshotById: Map<string, Document>,
  now: number
): Document {
  return snapshotById.get(stored.id) ?? { ...stored, deletedAt: stored.deletedAt ?? now };
}

function indexById<Document extends Line | Section>(
  documents: Document[]
): Map<string, Document> {
  return new Map(documents.map((document) => [document.id, document]));
}

function planSectionWrite(stored: Section, target: Section): Section[] {
  return isEqual(omit(stored, ['rev']), omit(target, ['rev']))
    ? []
    : [{ ...target, rev: stored.rev + 1 }];
}

/** A line that only moves keeps its `rev`, so a co-writer typing in it gets no conflict. */
function planLineWrite(stored: Line, target: Line, now: number): Line[] {
  const updatedAt = Math.max(now, stored.updatedAt + 1);
  if (stored.text !== target.text || stored.deletedAt !== target.deletedAt) {
    return [{ ...target, rev: stored.rev + 1, updatedAt }];
  }
  const { sectionId, position } = target;
  const isMoved = stored.sectionId !== sectionId || stored.position !== position;
  return isMoved ? [{ ...stored, sectionId, position, updatedAt }] : [];
}

/**
 * Returns the documents to write so that the song equals `snapshot`, credit included.
 * `stored` must hold the deleted documents too, because their revs keep rising.
 */
export function planRestore(
  stored: LyricDocuments,
  snapshot: LyricDocuments,
  now: number
): LyricDocuments {
  const sectionById = indexById(snapshot.sections);
  const lineById = indexById(snapshot.lines);
  return {
    sections: stored.sections.flatMap((section) =>
      planSectionWrite(section, getTarget(section, sectionById, now))
    ),
    lines: stored.lines.flatMap((line) =>
      planLineWrite(line, getTarget(line, lineById, now), now)
    ),
  };
}
