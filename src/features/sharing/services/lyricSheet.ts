import {
  countLinesByWriter,
  listWrittenSections,
  type LyricSection,
  type Project,
} from '@couplet/domain';

import { getSectionLabel, getWriter, listDetailLabels } from '@/features/project';
import { i18n } from '@/lib/i18n';
import { html, type Html, type PdfDocument } from '@/lib/pdf';

const CSS = `
  .lyric-section { padding-top: 18pt; }
  .lyric-section h3 { margin-left: 0; }
  .lyric-section p { padding-top: 2pt; font-size: 12pt; break-inside: avoid; }
`;

/** Names everyone who wrote or changed a line, and every member of an agreed split. */
export function renderWriterCreditHtml(
  project: Project,
  sections: readonly LyricSection[]
): Html {
  const splitMemberIds = project.splitStatus === 'agreed' ? project.memberIds : [];
  const names = countLinesByWriter(sections, splitMemberIds).map(
    ({ writerId }, index) =>
      html`${index > 0 && ', '}<bdi>${getWriter(project, writerId).displayName}</bdi>`
  );
  return html`<p class="note">${i18n.t('writtenBy', { ns: 'sharing' })} ${names}</p>`;
}

export function buildLyricSheet(
  project: Project,
  sections: readonly LyricSection[]
): PdfDocument {
  const sectionBlocks = listWrittenSections(sections).map(
    (section) =>
      html`<section class="lyric-section">
        <h3 class="overline">${getSectionLabel(section)}</h3>
        ${section.lines.map(({ text }) => html`<p dir="auto">${text}</p>`)}
      </section>`
  );
  return {
    kind: i18n.t('sheet.kind', { ns: 'sharing' }),
    title: project.title,
    details: listDetailLabels(project),
    body: html`${renderWriterCreditHtml(project, sections)}${sectionBlocks}`,
    css: CSS,
  };
}
