import { buildLyricSections, COLLECTIONS } from '@couplet/domain';
import { expect, type Locator, type Page } from '@playwright/test';

import { listStoredDocuments } from './backend';

/** `name` is the accessible name, such as "Verse 2, line 1". */
export function getLineInput(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

export async function expectVisibleLines(page: Page, expected: string[]): Promise<void> {
  const inputs = page.getByRole('textbox', { name: /, line \d+$/ });
  await expect
    .poll(() =>
      inputs.evaluateAll((elements: HTMLTextAreaElement[]) =>
        elements.map((element) => element.value)
      )
    )
    .toEqual(expected);
}

export async function expectStoredLines(
  projectId: string,
  expected: string[]
): Promise<void> {
  await expect
    .poll(async () => {
      const sections = buildLyricSections(
        await listStoredDocuments(COLLECTIONS.sections(projectId)),
        await listStoredDocuments(COLLECTIONS.lines(projectId))
      );
      return sections.flatMap(({ lines }) => lines.map((line) => line.text));
    })
    .toEqual(expected);
}

export async function appendToLine(
  page: Page,
  name: string,
  text: string
): Promise<void> {
  await getLineInput(page, name).press('End');
  await page.keyboard.type(text);
}

export async function pasteText(page: Page, text: string): Promise<void> {
  await page.evaluate((content) => navigator.clipboard.writeText(content), text);
  await page.keyboard.press('ControlOrMeta+V');
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function repeatKey(page: Page, key: string, count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) await page.keyboard.press(key);
}
