import type { Connectivity } from '@/lib/dependencies';

const EVENT_NAMES = ['online', 'offline'];

/** Follows the browser's offline mode, which DevTools and Playwright can switch. */
export const browserConnectivity: Connectivity = {
  subscribe: (listener) => {
    const reportState = (): void => listener(navigator.onLine);
    EVENT_NAMES.forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () =>
      EVENT_NAMES.forEach((name) => window.removeEventListener(name, reportState));
  },
};
