import { generatePositionAt, isActive, LIMITS, type EditGroup } from '@couplet/domain';

import type { Lyrics } from '../stores/Lyrics';
import type { CommandResult, VisibleLine } from '../types';
import { commitGroups, UNCHANGED } from './commit';
import {
  buildDeleteEdit,
  buildInsertEdit,
  buildRestoreEdit,
  buildSectionRestoreEdit,
  buildTextEdit,
} from './editBuilders';
import {
  findIndexById,
  findNeighborCaret,
  getEndCaret,
  getOutline,
  listSectionLines,
} from './structure';

export interface LineDestination {
  sectionId: string;
  /** `null` for the start of the section. */
  afterLineId: string | null;
}

function findActiveLine(lyrics: Lyrics, lineId: string): VisibleLine | undefined {
  const line = lyrics.getLine(lineId);
  return isActive(line) ? line : undefined;
}

function generateDestinationPosition(
  lyrics: Lyrics,
  { sectionId, afterLineId }: LineDestination
): string {
  const siblings = listSectionLines(lyrics, sectionId);
  return generatePositionAt(siblings, findIndexById(siblings, afterLineId) + 1);
}

export function insertLine(lyrics: Lyrics, destination: LineDestination): CommandResult {
  const line = {
    id: lyrics.generateId(),
    text: '',
    sectionId: destination.sectionId,
    position: generateDestinationPosition(lyrics, destination),
  };
  return commitGroups(lyrics, [[buildInsertEdit(line)]], getEndCaret(line));
}

export function deleteLine(lyrics: Lyrics, lineId: string): CommandResult {
  const line = findActiveLine(lyrics, lineId);
  return line
    ? commitGroups(lyrics, [[buildDeleteEdit(line)]], findNeighborCaret(lyrics, lineId))
    : UNCHANGED;
}

/** Backspace at the start of a line. It never joins two sections or empties one. */
export function mergeWithPreviousLine(lyrics: Lyrics, lineId: string): CommandResult {
  const line = findActiveLine(lyrics, lineId);
  if (!line) {
    return UNCHANGED;
  }
  const siblings = listSectionLines(lyrics, line.sectionId);
  const index = findIndexById(siblings, lineId);
  const previousLine = siblings[index - 1];
  const nextLine = siblings[index + 1];
  if (!previousLine) {
    return line.text === '' && nextLine
      ? commitGroups(lyrics, [[buildDeleteEdit(line)]], {
          lineId: nextLine.id,
          offset: 0,
        })
      : UNCHANGED;
  }
  // Deleting an empty line leaves the other one alone, which a co-writer may be editing.
  if (line.text === '') {
    return deleteLine(lyrics, lineId);
  }
  if (previousLine.text === '') {
    return commitGroups(lyrics, [[buildDeleteEdit(previousLine)]], { lineId, offset: 0 });
  }

  const text = previousLine.text + line.text;
  if (text.length > LIMITS.lineLength) {
    return { status: 'limitExceeded', limit: 'lineLength' };
  }
  const group = [
    buildTextEdit(previousLine, text),
    { ...buildDeleteEdit(line), mergedIntoLineId: previousLine.id },
  ];
  return commitGroups(lyrics, [group], getEndCaret(previousLine));
}

function moveLineTo(
  lyrics: Lyrics,
  lineId: string,
  destination: LineDestination
): CommandResult {
  const line = findActiveLine(lyrics, lineId);
  if (!line) {
    return UNCHANGED;
  }
  const placement = {
    sectionId: destination.sectionId,
    position: generateDestinationPosition(lyrics, destination),
  };
  return commitGroups(
    lyrics,
    [[{ type: 'line', id: lineId, placement }]],
    getEndCaret(line)
  );
}

/** At the edge of its section the line crosses into the neighbouring one. */
export function moveLine(
  lyrics: Lyrics,
  lineId: string,
  direction: 'up' | 'down'
): CommandResult {
  const destinations = getOutline(lyrics).flatMap(({ id, lineIds }) =>
    [null, ...lineIds].map((afterLineId) => ({ sectionId: id, afterLineId }))
  );
  // The destinations just before and just after the line are both its present one.
  const index = destinations.findIndex(({ afterLineId }) => afterLineId === lineId);
  const destination = destinations[direction === 'up' ? index - 2 : index + 1];
  return destination ? moveLineTo(lyrics, lineId, destination) : UNCHANGED;
}

/** Puts the line back where it was, with its section if that was deleted too. */
export function restoreDeletedLine(lyrics: Lyrics, lineId: string): CommandResult {
  const line = lyrics.getLine(lineId);
  if (!line || isActive(line)) {
    return UNCHANGED;
  }
  const sectionGroups: EditGroup[] = isActive(lyrics.getSection(line.sectionId))
    ? []
    : [[buildSectionRestoreEdit(line.sectionId)]];
  return commitGroups(
    lyrics,
    [...sectionGroups, [buildRestoreEdit(line)]],
    getEndCaret(line)
  );
}
