import { FONTS } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

import { buildPdfFileName } from './fileName';
import { html, Html } from './html';
import { PAGE_CSS, PDF_COLORS } from './pageStyles';
import type { PdfDocument, PdfExporter } from './types';

const FONT_FACES = [
  { weight: 400, assetModule: FONTS.Archivo_400Regular },
  { weight: 700, assetModule: FONTS.Archivo_700Bold },
];

/** The print view cannot read the app's files, so the fonts are embedded. */
async function buildFontCss(exporter: PdfExporter): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(async ({ weight, assetModule }) => {
      const base64 = await exporter.readAssetBase64(assetModule);
      return `@font-face { font-family: Archivo; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`;
    })
  );
  return rules.join('\n');
}

function renderMasthead(kind: string): Html {
  return html`<div class="masthead">
    <p class="overline">${kind}</p>
    <p class="wordmark">
      <svg viewBox="0 0 36 20">
        <rect width="28" height="8" rx="4" fill="${PDF_COLORS.text}" />
        <rect x="8" y="12" width="28" height="8" rx="4" fill="${PDF_COLORS.accent}" />
      </svg>
      ${i18n.t('appName')}
    </p>
  </div>`;
}

function renderPage(
  { kind, title, details, body, footer, css = '' }: PdfDocument,
  fontCss: string
): Html {
  const styles = new Html(`<style>${fontCss}${PAGE_CSS}${css}</style>`);
  return html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        ${renderMasthead(kind)}
        <h1 dir="auto">${title}</h1>
        <p class="note">
          ${details.map((detail, index) => html`${index > 0 && ' · '}<bdi>${detail}</bdi>`)}
        </p>
        ${body}
        ${footer && html`<footer>${footer.map((text) => html`<p>${text}</p>`)}</footer>`}
      </body>
    </html>`;
}

/** Lays `pdfDocument` out on Couplet's page and opens the share sheet with the PDF. */
export async function sharePdf(
  exporter: PdfExporter,
  pdfDocument: PdfDocument
): Promise<void> {
  await exporter.share({
    fileName: buildPdfFileName(pdfDocument.title, pdfDocument.kind),
    html: renderPage(pdfDocument, await buildFontCss(exporter)).markup,
  });
}
