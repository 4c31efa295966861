export { countChanges } from './services/unsyncedChanges';
