import {
  listWrittenSections,
  type LyricLine,
  type LyricSection,
  type Project,
} from '@couplet/domain';
import { uniq } from 'es-toolkit';

import { html, type Html } from '@/lib/pdf';

import { getSectionLabel } from './projectLabels';
import { getWriter, type Writer } from './writers';

function listLineWriterIds({ authorId, contributorIds }: LyricLine): string[] {
  return uniq([authorId, ...contributorIds]);
}

/** Print has no colour to tell equal initials apart, so a repeat is numbered: "TL", "TL2". */
function assignUniqueInitials(writers: readonly Writer[]): Writer[] {
  return writers.map((writer, index) => {
    const ordinal = writers
      .slice(0, index + 1)
      .filter(({ initials }) => initials === writer.initials).length;
    return ordinal === 1
      ? writer
      : { ...writer, initials: `${writer.initials}${ordinal}` };
  });
}

function renderLine(line: LyricLine, initialsById: ReadonlyMap<string, string>): Html {
  const credits = listLineWriterIds(line).map(
    (uid) => html`<bdi>${initialsById.get(uid)}</bdi> `
  );
  return html`<div class="lyric-line">
    <p class="lyric-credit">${credits}</p>
    <p dir="auto">${line.text}</p>
  </div>`;
}

/**
 * Renders lyrics for a PDF: a key to the writers' initials, then each line beside the initials
 * of its author and of anyone who changed it. Blank lines and empty sections are left out.
 */
export function renderLyricsHtml(
  project: Pick<Project, 'participants'>,
  sections: readonly LyricSection[],
  getWriterLabel: (writer: Writer) => string = ({ displayName }) => displayName
): Html {
  const writtenSections = listWrittenSections(sections);
  const writerIds = uniq(
    writtenSections.flatMap(({ lines }) => lines.flatMap(listLineWriterIds))
  );
  const writers = assignUniqueInitials(writerIds.map((uid) => getWriter(project, uid)));
  const initialsById = new Map(writers.map(({ id, initials }) => [id, initials]));

  const writerKey = writers.map(
    (writer, index) =>
      html`${index > 0 && ' · '}<b dir="auto">${writer.initials}</b>
        <bdi>${getWriterLabel(writer)}</bdi>`
  );
  const sectionBlocks = writtenSections.map(
    (section) =>
      html`<section class="lyric-section">
        <h3 class="overline">${getSectionLabel(section)}</h3>
        ${section.lines.map((line) => renderLine(line, initialsById))}
      </section>`
  );
  return html`<p class="note lyric-key">${writerKey}</p>
    ${sectionBlocks}`;
}
