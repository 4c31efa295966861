export { RefusedChangeNotifier } from './components/RefusedChangeNotifier';
export { SaveStatus } from './components/SaveStatus';
export { SyncBanner } from './components/SyncBanner';
export { UnsyncedChangeList } from './components/UnsyncedChangeList';
export { countChanges } from './services/unsyncedChanges';
