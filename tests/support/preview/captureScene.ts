import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../../dev/cli/paths';

/** The axe rules that also apply on a phone: names of controls and images, and contrast. */
const AXE_RULE_IDS = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

const SETTLE_TIMEOUT_MS = 3_000;

/** Retakes the screenshot until two are equal, or until the timeout if something keeps moving. */
async function saveSettledScreenshot(page: Page, outputPath: string): Promise<void> {
  const deadline = Date.now() + SETTLE_TIMEOUT_MS;
  const takeScreenshot = () =>
    page.screenshot({ path: outputPath, animations: 'disabled' });
  let previousImage: Buffer;
  let image = await takeScreenshot();
  do {
    previousImage = image;
    image = await takeScreenshot();
  } while (!image.equals(previousImage) && Date.now() < deadline);
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULE_IDS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, any }) => `${id}: ${any[0]?.message} ${html}`)
  );
}

/** Saves `screenshots/<size>/<name>.png`. A violation fails the test after its last scene. */
export async function captureScene(page: Page, name: string): Promise<void> {
  const sizeName = test.info().project.name;
  await saveSettledScreenshot(
    page,
    path.join(ROOT_DIRECTORY, 'screenshots', sizeName, `${name}.png`)
  );
  expect
    .soft(await listAccessibilityViolations(page), `accessibility violations in ${name}`)
    .toEqual([]);
}
