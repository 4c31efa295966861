import {
  expect,
  test as baseTest,
  type BrowserContext,
  type Page,
} from '@playwright/test';

import type { TestAccount } from '../backend';
import { createAuthStorageItem } from './authStorage';
import { connectToBackend } from './network';
import { addSheetStyles } from './sheetStyles';

/** A page that was loaded offline needs `local-network-access` to reach the emulators. */
const BASE_PERMISSIONS = ['clipboard-read', 'clipboard-write', 'local-network-access'];

/** The status bar and home indicator of a phone with a notch, and of one without. */
const NOTCH_INSETS = { top: 47, bottom: 34 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0 };
const NOTCH_MIN_HEIGHT = 800;

interface OpenAppOptions {
  /** When granted, which is the default, Chromium records a generated tone. */
  microphone?: 'granted' | 'denied';
}

/** Opens the app as on a separate phone. An `account` of `null` is signed out. */
export type OpenApp = (
  account: TestAccount | null,
  path?: string,
  options?: OpenAppOptions
) => Promise<Page>;

async function emulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.height ?? 0) >= NOTCH_MIN_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? NOTCH_INSETS : STATUS_BAR_INSETS,
  });
}

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser, baseURL: origin = '' }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provideFixture(async (account, path = '/', { microphone = 'granted' } = {}) => {
      const localStorage = account ? [await createAuthStorageItem(account)] : [];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        permissions:
          microphone === 'granted'
            ? [...BASE_PERMISSIONS, 'microphone']
            : BASE_PERMISSIONS,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await Promise.all([
        connectToBackend(page),
        emulateSafeArea(page),
        addSheetStyles(page),
      ]);
      await page.goto(path);
      return page;
    });

    for (const context of contexts) {
      await Promise.all(
        context.pages().map((page) => page.unrouteAll({ behavior: 'ignoreErrors' }))
      );
      await context.close();
    }
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
