import { PAGE_MARGIN_POINTS, type PdfExporter } from '@/lib/pdf';

import { fetchAsset } from './browserAssets';

const LETTER_WIDTH_PIXELS = 816;

async function readAssetBase64(assetModule: number): Promise<string> {
  const response = await fetchAsset(assetModule);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function createButton(label: string, onClick: () => void): HTMLButtonElement {
  const button = document.createElement('button');
  button.textContent = label;
  button.style.cssText = 'min-height: 44px; padding: 0 16px; font: inherit';
  button.addEventListener('click', onClick);
  return button;
}

/** Shows the page at its printed width, scaled down to fit the window. */
function createPageFrame(fileName: string, html: string): HTMLIFrameElement {
  const frame = document.createElement('iframe');
  frame.title = fileName;
  frame.srcdoc = html;
  frame.dataset.testid = 'shared-pdf';
  frame.style.cssText = `
    flex: 1; box-sizing: border-box; width: ${LETTER_WIDTH_PIXELS}px; border: 0;
    padding: ${PAGE_MARGIN_POINTS}pt; background: white; color-scheme: light;
    zoom: ${Math.min(1, window.innerWidth / LETTER_WIDTH_PIXELS)}`;
  return frame;
}

/** Stands in for the share sheet: shows the document in a dialog, from which it can be printed. */
export const browserPdfExporter: PdfExporter = {
  readAssetBase64,

  share: ({ fileName, html }) =>
    new Promise((resolve) => {
      const dialog = document.createElement('dialog');
      dialog.style.cssText = `
        display: flex; flex-direction: column; align-items: center; gap: 8px;
        width: 100%; max-width: none; height: 100%; max-height: none; padding: 0; border: 0;
        font: 14px sans-serif; pointer-events: auto`;
      const frame = createPageFrame(fileName, html);
      const toolbar = document.createElement('div');
      toolbar.append(
        createButton('Print or save as PDF', () => frame.contentWindow?.print()),
        createButton('Close PDF', () => dialog.close())
      );
      dialog.append(toolbar, fileName, frame);
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve();
      });
      document.body.append(dialog);
      dialog.showModal();
    }),
};
