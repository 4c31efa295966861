import {
  getTextDirection,
  type LanguageTag,
  type LyricSection,
  type Project,
  type TranslatedSection,
} from '@couplet/domain';

import { getSectionLabel, listDetailLabels } from '@/features/project';
import { renderWriterCreditHtml } from '@/features/sharing';
import { i18n } from '@/lib/i18n';
import { html, PDF_COLORS, type Html, type PdfDocument } from '@/lib/pdf';

import { getLanguageName } from './languageLabels';
import type { TranslationPreview } from './previews';

const CSS = `
  .language + .language { break-before: page; }
  .language h2 { padding-bottom: 4pt; border-bottom: 0.75pt solid ${PDF_COLORS.rule}; }
  .language h3 { margin-left: 0; }
  .language table { table-layout: fixed; }
  .language td { padding-top: 3pt; text-align: start; }
  .language .source { padding-right: 18pt; color: ${PDF_COLORS.muted}; }
`;

function renderSection(section: TranslatedSection, language: LanguageTag): Html {
  const rows = section.lines.map(
    ({ sourceText, text }) =>
      html`<tr>
        <td class="source" dir="auto">${sourceText}</td>
        <td lang="${language}" dir="${getTextDirection(language)}">${text}</td>
      </tr>`
  );
  return html`<section class="lyric-section">
    <h3 class="overline">${getSectionLabel(section)}</h3>
    <table>
      ${rows}
    </table>
  </section>`;
}

function renderLanguage({ language, sections }: TranslationPreview): Html {
  return html`<div class="language">
    <h2>${getLanguageName(language)}</h2>
    ${sections.map((section) => renderSection(section, language))}
  </div>`;
}

/** Each language starts a page, with the original on the left. */
export function buildTranslationPdf(
  project: Project,
  lyrics: readonly LyricSection[],
  previews: readonly TranslationPreview[]
): PdfDocument {
  return {
    kind: i18n.t('title', { ns: 'translation' }),
    title: project.title,
    details: listDetailLabels(project),
    body: html`${renderWriterCreditHtml(project, lyrics)}${previews.map(renderLanguage)}`,
    css: CSS,
  };
}
