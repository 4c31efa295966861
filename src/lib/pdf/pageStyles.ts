import { Platform } from 'react-native';

export const PAGE_MARGIN_POINTS = 48;

export const PDF_COLORS = {
  text: '#111111',
  muted: '#66666B',
  rule: '#DDDDDD',
  accent: '#B8962E',
} as const;

/** iOS takes its margins from the print options, and Android only from this rule. */
const PAGE_RULE =
  Platform.OS === 'ios' ? '' : `@page { margin: ${PAGE_MARGIN_POINTS}pt; }`;

/**
 * Spacing is always above an element: space below the last one can overflow onto a blank page.
 * The system's fonts supply the scripts that Archivo lacks.
 */
export const PAGE_CSS = `
  ${PAGE_RULE}
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
  body { font: 10.5pt/1.45 Archivo, sans-serif; font-variant-ligatures: none; color: ${PDF_COLORS.text}; overflow-wrap: anywhere; }
  h1 { margin-top: 20pt; font-size: 28pt; line-height: 1.15; letter-spacing: -0.02em; text-align: left; }
  h2 { margin-top: 24pt; font-size: 15pt; break-after: avoid; }
  table { width: 100%; border-collapse: collapse; }
  tr, .unbroken { break-inside: avoid; }
  th, td { text-align: left; vertical-align: baseline; }
  .overline { font-size: 7.5pt; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${PDF_COLORS.muted}; }
  .note { margin-top: 4pt; font-size: 9pt; color: ${PDF_COLORS.muted}; }
  .masthead, footer { display: flex; justify-content: space-between; align-items: center; gap: 16pt; }
  .wordmark { font-size: 11.5pt; font-weight: 700; white-space: nowrap; }
  .wordmark svg { width: 16pt; height: 9pt; margin-right: 2pt; }
  footer { margin-top: 24pt; font-size: 7.5pt; color: ${PDF_COLORS.muted}; break-inside: avoid; break-before: avoid; }
  .lyric-key { break-inside: avoid; break-after: avoid; }
  .lyric-section { padding-top: 12pt; break-inside: avoid; }
  .lyric-section h3 { margin-left: 42pt; break-after: avoid; }
  .lyric-line { display: flex; align-items: baseline; padding-top: 2pt; break-inside: avoid; }
  .lyric-credit { flex: none; width: 42pt; padding-right: 4pt; font-size: 7pt; font-weight: 700; color: ${PDF_COLORS.muted}; }
`;
