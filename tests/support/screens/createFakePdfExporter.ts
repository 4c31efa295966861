import type { PdfExporter } from '@/lib/pdf';

/** `share` records the file name and the HTML of each document. */
export function createFakePdfExporter(): jest.Mocked<PdfExporter> {
  return {
    readAssetBase64: jest.fn().mockResolvedValue(''),
    share: jest.fn().mockResolvedValue(undefined),
  };
}
