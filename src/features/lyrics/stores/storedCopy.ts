import type { Line, LyricDocuments, LyricsReader } from '@couplet/domain';

/** The newest server state that this phone has received. Immutable. */
export interface StoredCopy extends LyricsReader, LyricDocuments {}

export function createStoredCopy({ sections, lines }: LyricDocuments): StoredCopy {
  const sectionById = new Map(sections.map((section) => [section.id, section]));
  const lineById = new Map(lines.map((line) => [line.id, line]));
  return {
    sections: [...sectionById.values()],
    lines: [...lineById.values()],
    getSection: (id) => sectionById.get(id),
    getLine: (id) => lineById.get(id),
  };
}

function isNewerLine(line: Line, known: Line | undefined): boolean {
  return !known || (line.rev - known.rev || line.updatedAt - known.updatedAt) > 0;
}

/**
 * Acknowledgements and snapshots arrive in either order, so the newer copy of each document
 * wins. Returns `stored` itself when nothing is newer.
 */
export function mergeDocuments(stored: StoredCopy, received: LyricDocuments): StoredCopy {
  const sections = received.sections.filter(
    ({ id, rev }) => rev > (stored.getSection(id)?.rev ?? 0)
  );
  const lines = received.lines.filter((line) =>
    isNewerLine(line, stored.getLine(line.id))
  );
  if (sections.length === 0 && lines.length === 0) {
    return stored;
  }
  return createStoredCopy({
    sections: [...stored.sections, ...sections],
    lines: [...stored.lines, ...lines],
  });
}

/** The documents that `stored` added to `previous`, or replaced. */
export function listChangedDocuments(
  previous: StoredCopy,
  stored: StoredCopy
): LyricDocuments {
  if (stored === previous) {
    return { sections: [], lines: [] };
  }
  return {
    sections: stored.sections.filter(
      (section) => section !== previous.getSection(section.id)
    ),
    lines: stored.lines.filter((line) => line !== previous.getLine(line.id)),
  };
}
