import {
  haveLyricsChanged,
  listWrittenLines,
  type AgreementLyrics,
  type CreditDetailsByMemberId,
  type LyricSection,
  type Project,
  type ProjectDetails,
  type SplitAgreement,
} from '@couplet/domain';
import { isEqual, keyBy, mapValues, pick } from 'es-toolkit';

import { listDetailLabels, renderLyricsHtml } from '@/features/project';
import { i18n } from '@/lib/i18n';
import { html, type Html, type PdfDocument } from '@/lib/pdf';

import { renderWriterTable, WRITER_TABLE_CSS } from './writerTableHtml';

const t = i18n.getFixedT(null, 'splits');

export interface AgreementContent {
  agreement: SplitAgreement;
  agreedLyrics: AgreementLyrics;
}

/** What the server holds at the time of the export. */
interface CurrentContent {
  project: Project;
  sections: LyricSection[];
  creditDetails: CreditDetailsByMemberId;
}

/** In UTC, like the approval times, so that every writer's copy shows the same day. */
function formatLongDate(time: number): string {
  return new Date(time).toLocaleDateString(i18n.language, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

/** "7F3A-09C2" */
function formatAgreementCode(agreementId: string): string {
  return `${agreementId.slice(0, 4)}-${agreementId.slice(4, 8)}`.toUpperCase();
}

/** A shareholder is credited under the name in the table, even after changing it. */
function renderLyrics(
  { writers }: SplitAgreement,
  { participants, sections }: Omit<AgreementLyrics, 'id'>
): Html {
  if (listWrittenLines(sections).length === 0) {
    return html`<p class="note">${t('pdf.noLyrics')}</p>`;
  }
  const shareholders = mapValues(
    keyBy(writers, ({ id }) => id),
    (writer) => pick(writer, ['displayName', 'colorIndex'])
  );
  return renderLyricsHtml(
    { participants: { ...participants, ...shareholders } },
    sections,
    ({ id, displayName }) =>
      id in shareholders
        ? displayName
        : t('pdf.writerWithoutShare', { name: displayName })
  );
}

function buildPageFields(
  { id, writers, agreedAt }: SplitAgreement,
  song: ProjectDetails,
  exportedAt: number
): Omit<PdfDocument, 'kind' | 'body'> {
  return {
    title: song.title,
    details: [
      t('pdf.agreedBy', { count: writers.length, date: formatLongDate(agreedAt) }),
      ...listDetailLabels(song),
    ],
    footer: [
      t('pdf.attestation'),
      t('pdf.reference', {
        code: formatAgreementCode(id),
        date: formatLongDate(exportedAt),
      }),
    ],
    css: WRITER_TABLE_CSS,
  };
}

/** The agreed shares, with the song's current title, details, lyrics and credit details. */
export function buildSplitSheet(
  { agreement, agreedLyrics }: AgreementContent,
  { project, sections, creditDetails }: CurrentContent,
  exportedAt: number
): PdfDocument {
  const writers = agreement.writers.map((writer) => ({
    ...writer,
    creditDetails: creditDetails[writer.id] ?? writer.creditDetails,
  }));
  const creditNotice =
    !isEqual(writers, agreement.writers) &&
    html`<p class="note">${t('pdf.creditDetailsChanged')}</p>`;
  const titleNotice =
    project.title !== agreement.title &&
    html`<p class="note">${t('pdf.formerTitle')} “<bdi>${agreement.title}</bdi>”.</p>`;
  const lyricsNotice =
    haveLyricsChanged(agreedLyrics.sections, sections) &&
    html`<p class="note lyric-key">
      <b>${t('pdf.lyricsChanged', { date: formatLongDate(exportedAt) })}</b>
    </p>`;
  return {
    ...buildPageFields(agreement, project, exportedAt),
    kind: t('pdf.sheetKind'),
    body: html`${renderWriterTable(writers)}
      <p class="note">${t('pdf.scope')}</p>
      ${creditNotice}${titleNotice}
      <h2>${t('pdf.lyrics')}</h2>
      ${lyricsNotice}
      ${renderLyrics(agreement, { participants: project.participants, sections })}`,
  };
}

/** The agreement as it stood on its date. It makes no claim about the song's present split. */
export function buildAgreementRecord(
  { agreement, agreedLyrics }: AgreementContent,
  exportedAt: number
): PdfDocument {
  const isoDate = new Date(agreement.agreedAt).toISOString().slice(0, 10);
  return {
    ...buildPageFields(agreement, agreement, exportedAt),
    kind: t('pdf.recordKind', { date: isoDate }),
    body: html`<p class="note">
        <b>${t('pdf.recordNotice', { date: formatLongDate(agreement.agreedAt) })}</b>
      </p>
      ${renderWriterTable(agreement.writers)}
      <p class="note">${t('pdf.scope')}</p>
      <h2>${t('pdf.lyrics')}</h2>
      ${renderLyrics(agreement, agreedLyrics)}`,
  };
}
