import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

export interface SharedPdf {
  fileName: string;
  bytes: Buffer;
  /** The text of each page, with every run of whitespace as one space. */
  pageTexts: string[];
  text: string;
}

async function printHtml(appPage: Page, html: string): Promise<Buffer> {
  const printPage = await appPage.context().newPage();
  await printPage.setContent(html);
  const bytes = await printPage.pdf({ format: 'Letter' });
  await printPage.close();
  return bytes;
}

/** Waits for the app to share a document, prints it with Chromium and closes the share sheet. */
export async function readSharedPdf(page: Page): Promise<SharedPdf> {
  const frame = page.getByTestId('shared-pdf');
  const fileName = (await frame.getAttribute('title')) ?? '';
  const html = (await frame.getAttribute('srcdoc')) ?? '';
  await page.getByText('Close PDF').click();

  const bytes = await printHtml(page, html);
  const extracted = await extractText(new Uint8Array(bytes));
  const pageTexts = extracted.text.map((text) => text.replace(/\s+/g, ' ').trim());
  return { fileName, bytes, pageTexts, text: pageTexts.join(' ') };
}
