import type { Page } from '@playwright/test';

import type { TestAccount } from '../backend';

type Credentials = Pick<TestAccount, 'email' | 'password'>;

async function fillCredentials(
  page: Page,
  { email, password }: Credentials
): Promise<void> {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function signUp(page: Page, credentials: Credentials): Promise<void> {
  await page.getByRole('button', { name: 'Create an account' }).click();
  await fillCredentials(page, credentials);
  await page.getByRole('button', { name: 'Create account' }).click();
}

export async function openSignOutSheet(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
}

/** On the Delete account screen. */
export async function confirmAccountDeletion(
  page: Page,
  password: string
): Promise<void> {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Delete my account' }).click();
}
