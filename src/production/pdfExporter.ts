import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE_MARGIN_POINTS, type PdfExporter } from '@/lib/pdf';

import { openAssetFile } from './assetFiles';

const IOS_MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

/** Without it, Android scales the page's text by the system's font size setting. */
const ANDROID_TEXT_ZOOM_PERCENT = 100;

export const nativePdfExporter: PdfExporter = {
  readAssetBase64: async (assetModule) => (await openAssetFile(assetModule)).base64(),

  share: async ({ fileName, html }) => {
    const { uri } = await printToFileAsync({
      html,
      margins: IOS_MARGINS,
      textZoom: ANDROID_TEXT_ZOOM_PERCENT,
    });
    // The printed file has a random name. It stays in the cache, because the receiving app
    // may read it after the share sheet closes.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: fileName,
    });
  },
};
