import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/cli/paths';

const STYLESHEET_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/@lodev09/react-native-true-sheet/lib/module/web/vaul/style.css'
);

/**
 * With `--no-dev`, Metro serves no imported CSS. A sheet then has no exit animation and never
 * reports its dismissal. The static export and `npm run dev` include the stylesheet.
 */
export async function addSheetStyles(page: Page): Promise<void> {
  if (process.env.PREVIEW_SERVER !== 'metro') {
    return;
  }
  await page.addInitScript(
    (css) => {
      const stylesheet = new CSSStyleSheet();
      stylesheet.replaceSync(css);
      document.adoptedStyleSheets = [stylesheet];
    },
    await readFile(STYLESHEET_PATH, 'utf8')
  );
}
