import type { Page } from '@playwright/test';

import { getTestPorts } from '../emulatorPorts';
import { startBackendProxy, type BackendProxy } from './backendProxy';

const OFFLINE_STORAGE_KEY = 'isOffline';

const proxyByPage = new WeakMap<Page, BackendProxy>();

/** Points the app in `page` at the test emulators, through a proxy of its own. */
export async function connectToBackend(page: Page): Promise<void> {
  const proxy = await startBackendProxy(getTestPorts());
  proxyByPage.set(page, proxy);
  page.context().once('close', proxy.close);
  await page.addInitScript((ports) => {
    window.emulatorPorts = ports;
  }, proxy.ports);
  // In Chromium's offline mode, `navigator.onLine` is true again after a reload.
  await page.addInitScript((storageKey) => {
    if (location.protocol === 'http:' && sessionStorage.getItem(storageKey)) {
      Object.defineProperty(navigator, 'onLine', { value: false, configurable: true });
    }
  }, OFFLINE_STORAGE_KEY);
}

function getProxy(page: Page): BackendProxy {
  const proxy = proxyByPage.get(page);
  if (!proxy) {
    throw new Error('page was not opened by openApp');
  }
  return proxy;
}

/** With `false`, the phone still reports a network but no emulator answers. */
export function setBackendReachable(page: Page, isReachable: boolean): void {
  getProxy(page).setReachable(isReachable);
}

export function setBackendRoundTrip(page: Page, roundTripMs: number): void {
  getProxy(page).setRoundTrip(roundTripMs);
}

/** Like airplane mode. The preview's own files still load, as an installed app's do. */
export async function goOffline(page: Page): Promise<void> {
  const { origin } = new URL(page.url());
  await page.route(`${origin}/**`, async (route) =>
    route.fulfill({ response: await route.fetch() })
  );
  await page.evaluate((key) => sessionStorage.setItem(key, 'true'), OFFLINE_STORAGE_KEY);
  setBackendReachable(page, false);
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  setBackendReachable(page, true);
  await page.context().setOffline(false);
  await page.evaluate((storageKey) => {
    sessionStorage.removeItem(storageKey);
    Reflect.deleteProperty(navigator, 'onLine');
    window.dispatchEvent(new Event('online'));
  }, OFFLINE_STORAGE_KEY);
}

/** Discards the app's memory and keeps its storage. Without `path`, reopens the same screen. */
export async function restartApp(page: Page, path?: string): Promise<void> {
  await (path === undefined ? page.reload() : page.goto(path));
}
