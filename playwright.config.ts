import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

/**
 * The omnibox popups cost a renderer for each context. Chromium reads only the last
 * `--disable-features`, so this repeats the ones that Playwright's own list needs here.
 */
const DISABLED_CHROMIUM_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

// tests/support/runner starts the backend and the preview, and sets the variables.
export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers:
    process.env.PREVIEW_SERVER === 'metro' ? 1 : Math.min(availableParallelism(), 4),
  fullyParallel: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 20_000,
    colorScheme: 'dark',
    locale: 'en-US',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        '--disable-gpu',
        '--disable-quic',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        '--use-fake-device-for-media-stream',
        // After a failed request, Firestore tests the network by loading an image from Google.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', use: { viewport: PHONE_VIEWPORT } },
    ...[PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT].map((viewport) => ({
      name: `${viewport.width}x${viewport.height}`,
      testDir: 'tests/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
});
