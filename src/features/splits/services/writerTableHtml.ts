import type { AgreementWriter, CreditDetails } from '@couplet/domain';
import { sumBy } from 'es-toolkit';

import { getWriterColor } from '@/constants/theme';
import { i18n } from '@/lib/i18n';
import { html, PDF_COLORS, type Html } from '@/lib/pdf';

import { formatPercentage } from './splitLabels';

const t = i18n.getFixedT(null, 'splits');

export const WRITER_TABLE_CSS = `
  .share-bar { display: flex; gap: 2pt; margin-top: 16pt; }
  .share-bar div { min-width: 2pt; border-top: 7pt solid; border-radius: 4pt; }
  .writers { margin-top: 10pt; font-size: 9pt; table-layout: fixed; }
  .writers th, .writers td { padding: 5pt 8pt 5pt 0; }
  .writers thead th, .writers td { border-bottom: 0.5pt solid ${PDF_COLORS.rule}; }
  .writers p { text-align: left; }
  .writers .name { font-size: 10.5pt; font-weight: 700; }
  .writers .muted { color: ${PDF_COLORS.muted}; }
  .writers .numeric { padding-right: 0; text-align: right; white-space: nowrap; }
  .writers .share { font-size: 12pt; font-weight: 700; }
  .writers .total { break-before: avoid; }
`;

function renderName({
  displayName,
  creditDetails: { legalName },
}: AgreementWriter): Html {
  const hasOtherName = legalName !== '' && legalName !== displayName;
  return html`<p class="name" dir="auto">${legalName || displayName}</p>
    ${hasOtherName && html`<p class="muted">${t('pdf.creditedAs')} <bdi>${displayName}</bdi></p>`}`;
}

function renderCreditDetails({ proName, ipiNumber, publisher }: CreditDetails): Html {
  if (!proName && !ipiNumber && !publisher) {
    return html`<p class="muted">${t('pdf.noCreditDetails')}</p>`;
  }
  return html`<p>
      <bdi>${proName}</bdi
      >${proName && ipiNumber && ' · '}${ipiNumber && t('pdf.ipi', { ipiNumber })}
    </p>
    <p dir="auto">${publisher}</p>`;
}

function renderWriterRow(writer: AgreementWriter): Html {
  const { memberRole, profileRole } = writer;
  const [date, time] = new Date(writer.approvedAt).toISOString().split(/[T.]/);
  return html`<tr>
    <td>${renderName(writer)}</td>
    <td>
      <p>${i18n.t(`memberRoles.${memberRole}`, { ns: 'music' })}</p>
      <p>${profileRole && i18n.t(`profileRoles.${profileRole}`, { ns: 'music' })}</p>
    </td>
    <td>${renderCreditDetails(writer.creditDetails)}</td>
    <td>
      <p>${date}</p>
      <p>${time} UTC</p>
    </td>
    <td class="numeric share">${formatPercentage(writer.basisPoints)}</td>
  </tr>`;
}

export function renderWriterTable(writers: readonly AgreementWriter[]): Html {
  const barSegments = writers.map(
    ({ basisPoints, colorIndex }) =>
      html`<div style="flex: ${basisPoints}; color: ${getWriterColor(colorIndex)}"></div>`
  );
  const totalBasisPoints = sumBy(writers, ({ basisPoints }) => basisPoints);
  return html`<div class="share-bar">${barSegments}</div>
    <table class="writers">
      <thead>
        <tr class="overline">
          <th style="width: 23%">${t('pdf.columns.writer')}</th>
          <th style="width: 22%">${t('pdf.columns.role')}</th>
          <th>${t('pdf.columns.credit')}</th>
          <th style="width: 15%">${t('pdf.columns.approved')}</th>
          <th style="width: 12%" class="numeric">${t('pdf.columns.share')}</th>
        </tr>
      </thead>
      <tbody>
        ${writers.map(renderWriterRow)}
        <tr class="total">
          <th colspan="4">${t('pdf.total')}</th>
          <th class="numeric share">${formatPercentage(totalBasisPoints)}</th>
        </tr>
      </tbody>
    </table>`;
}
