import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function fillShares(
  page: Page,
  textByName: Record<string, string>
): Promise<void> {
  for (const [name, text] of Object.entries(textByName)) {
    await page.getByRole('textbox', { name: `Share for ${name}` }).fill(text);
  }
}
