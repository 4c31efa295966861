export { expect } from '@playwright/test';

export * from '../backend';
export * from './captureScene';
export * from './fixtures';
export {
  goOffline,
  goOnline,
  restartApp,
  setBackendReachable,
  setBackendRoundTrip,
} from './network';
export { readDocumentAs } from './authStorage';
export * from './sharedPdf';
