export { html, type Html } from './html';
export { PAGE_MARGIN_POINTS, PDF_COLORS } from './pageStyles';
export { sharePdf } from './sharePdf';
export type { PdfDocument, PdfExporter } from './types';
