import type { Html } from './html';

/** Turns HTML into a PDF file and offers it to other apps. */
export interface PdfExporter {
  /** Returns the content of a bundled asset, such as a font, in Base64. */
  readAssetBase64: (assetModule: number) => Promise<string>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  share: (file: { fileName: string; html: string }) => Promise<void>;
}

export interface PdfDocument {
  /** What the document is, such as "Split sheet". It is printed and ends the file name. */
  kind: string;
  /** The song's title. */
  title: string;
  /** Printed on one line below the title. */
  details: readonly string[];
  body: Html;
  /** Printed after the body, at the left and right margin. */
  footer?: readonly [string, string];
  /** Rules for the classes that `body` adds. They are not escaped. */
  css?: string;
}
