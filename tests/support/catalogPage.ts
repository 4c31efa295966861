import type { Locator, Page } from '@playwright/test';

/** The row of a project or folder. Its accessible name starts with `name`. */
export function getCatalogRow(page: Page, name: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
}

/** Opens the "…" menu of the row `name`, and presses the action that starts with `action`. */
export async function chooseRowAction(
  page: Page,
  name: string,
  action: string
): Promise<void> {
  await page.getByRole('button', { name: `Options for ${name}`, exact: true }).click();
  await page
    .getByRole('dialog', { name })
    .getByRole('button', { name: new RegExp(`^${action}`) })
    .click();
}

export async function createFromMenu(
  page: Page,
  action: 'New project' | 'New folder',
  name: string
): Promise<void> {
  await page.getByRole('button', { name: 'Add to Catalog' }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
  await page.getByRole('dialog', { name: action }).getByRole('textbox').fill(name);
  await page.getByRole('button', { name: 'Create' }).click();
}

export async function editTitle(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}
