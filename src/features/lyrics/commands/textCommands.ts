import {
  isActive,
  LIMITS,
  LINE_BREAK,
  NO_BASE_REV,
  wrapLine,
  type EditGroup,
  type Line,
  type LineRevision,
} from '@couplet/domain';

import type { Lyrics } from '../stores/Lyrics';
import type { Caret, CommandResult, PastedSection } from '../types';
import { commitGroups, commitTyping, UNCHANGED } from './commit';
import { buildInsertEdit, buildTextEdit } from './editBuilders';
import {
  buildSectionGroups,
  findIndexById,
  getEndCaret,
  getOutline,
  listSectionLines,
  createLinesAt,
  type LineDraft,
} from './structure';
import { findReplacement, type TextReplacement } from './textRanges';

export interface LineTextChange {
  lineId: string;
  /** What the input held before this change. */
  previousText: string;
  text: string;
  caretOffset?: number;
}

export interface LineSelection {
  lineId: string;
  start: number;
  end: number;
}

interface TextPlan {
  groups: EditGroup[];
  caret: Caret | null;
  didWrap: boolean;
}

function toDrafts(texts: string[]): LineDraft[] {
  return texts.map((text) => ({ text }));
}

/** The line that keeps `tail` credits the original line's writers, and is atomic with it. */
function planReplacement(
  lyrics: Lyrics,
  line: Line,
  { head, inserted, tail }: TextReplacement
): TextPlan {
  const unwrappedTexts = (head + inserted + tail).split(LINE_BREAK);
  const texts = unwrappedTexts.flatMap(wrapLine);
  const didWrap = texts.length > unwrappedTexts.length;
  const { sectionId } = line;
  const siblings = listSectionLines(lyrics, sectionId);
  const index = siblings.filter(({ position }) => position < line.position).length;

  // At the start of the line, its text moves down whole, and so keeps its document.
  const insertsAbove = head === '' && tail !== '';
  const ownText = (insertsAbove ? texts.pop() : texts.shift()) ?? '';
  const newLines = createLinesAt(lyrics, toDrafts(texts), {
    sectionId,
    index: insertsAbove || siblings[index]?.id !== line.id ? index : index + 1,
  });
  const lastLine = (insertsAbove ? undefined : newLines.at(-1)) ?? {
    id: line.id,
    text: ownText,
  };
  const tailLine = !insertsAbove && tail.trim() ? newLines.pop() : undefined;

  const ownGroup = [
    ...(ownText === line.text && !tailLine ? [] : [buildTextEdit(line, ownText)]),
    ...(tailLine ? [buildInsertEdit({ ...tailLine, sourceLineId: line.id })] : []),
  ];
  return {
    groups: [ownGroup, ...newLines.map((newLine) => [buildInsertEdit(newLine)])].filter(
      (group) => group.length > 0
    ),
    caret: {
      lineId: lastLine.id,
      offset: Math.max(lastLine.text.length - tail.length, 0),
    },
    didWrap,
  };
}

function commitTextPlan(
  lyrics: Lyrics,
  { groups, caret, didWrap }: TextPlan
): CommandResult {
  const result = commitGroups(lyrics, groups, caret);
  return result.status === 'applied' && didWrap ? { ...result, didWrap } : result;
}

/** Handles a change of a line's input. Line breaks in `text` split the line. */
export function setLineText(lyrics: Lyrics, change: LineTextChange): CommandResult {
  const { lineId, previousText, text, caretOffset } = change;
  const line = lyrics.getLine(lineId);
  if (!line || text === line.text) {
    return UNCHANGED;
  }
  // When a co-writer's commit reached the store before the input, its rev was never seen.
  const hasSeenRev = line.hasLocalText || (isActive(line) && line.text === previousText);
  const seenLine = hasSeenRev ? line : { ...line, text: previousText, rev: NO_BASE_REV };

  if (text.length <= LIMITS.lineLength && !LINE_BREAK.test(text)) {
    return commitTyping(lyrics, buildTextEdit(seenLine, text), seenLine.text);
  }
  const replacement = findReplacement(previousText, text, caretOffset);
  const plan = planReplacement(lyrics, seenLine, replacement);
  // A space typed at the end of a full line has no word to wrap.
  return plan.groups.length > 0
    ? commitTextPlan(lyrics, plan)
    : { status: 'limitExceeded', limit: 'lineLength' };
}

function planSections(
  lyrics: Lyrics,
  sections: PastedSection[],
  index: number
): TextPlan {
  const drafts = sections.map(({ kind, lines }) => ({
    kind,
    lines: toDrafts(lines.flatMap((text) => text.split(LINE_BREAK)).flatMap(wrapLine)),
  }));
  const { groups, lines } = buildSectionGroups(lyrics, drafts, index);
  const lastLine = lines.at(-1);
  return {
    groups,
    caret: lastLine ? getEndCaret(lastLine) : null,
    didWrap: sections.some((section) => section.didWrap),
  };
}

/**
 * Pastes over the selection, or without one at the end of the song. The first section goes
 * into the selection's line when it has no heading, or when that line's section is blank.
 */
export function pasteSections(
  lyrics: Lyrics,
  selection: LineSelection | null,
  sections: PastedSection[]
): CommandResult {
  const outline = getOutline(lyrics);
  const line = selection && lyrics.getLine(selection.lineId);
  const [firstSection, ...otherSections] = sections;
  if (!selection || !line || !isActive(line) || !firstSection) {
    return commitTextPlan(lyrics, planSections(lyrics, sections, outline.length));
  }

  const head = line.text.slice(0, selection.start);
  const tail = line.text.slice(selection.end);
  const isSectionBlank = listSectionLines(lyrics, line.sectionId).every(
    ({ id, text }) => (id === line.id ? head + tail : text).trim() === ''
  );
  const continuesSection = isSectionBlank || !firstSection.hasHeading;
  // A kind that was guessed replaces only the default kind, never one that the writer chose.
  const replacesKind =
    firstSection.hasHeading ||
    (firstSection.kind !== 'verse' &&
      lyrics.getSection(line.sectionId)?.kind === 'verse');
  const kindGroups: EditGroup[] =
    isSectionBlank && replacesKind
      ? [[{ type: 'section', id: line.sectionId, kind: firstSection.kind }]]
      : [];
  const inserted = continuesSection ? firstSection.lines.join('\n') : '';
  const linePlan = planReplacement(lyrics, line, { head, inserted, tail });
  const sectionPlan = planSections(
    lyrics,
    continuesSection ? otherSections : sections,
    findIndexById(outline, line.sectionId) + 1
  );
  return commitTextPlan(lyrics, {
    groups: [...kindGroups, ...linePlan.groups, ...sectionPlan.groups],
    caret: sectionPlan.caret ?? linePlan.caret,
    didWrap: linePlan.didWrap || sections.some((section) => section.didWrap),
  });
}

/** Brings back an earlier wording with its credit. The present wording becomes a revision. */
export function restoreLineRevision(
  lyrics: Lyrics,
  { id, lineId, text }: Pick<LineRevision, 'id' | 'lineId' | 'text'>
): CommandResult {
  const line = lyrics.getLine(lineId);
  if (!line || line.text === text) {
    return UNCHANGED;
  }
  const edit = { ...buildTextEdit(line, text), revisionId: id, keepsReplacedText: true };
  return commitGroups(lyrics, [[edit]], getEndCaret({ id: lineId, text }));
}
