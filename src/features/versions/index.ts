export { SaveVersionButton } from './components/SaveVersionButton';
export { VersionScreen } from './components/VersionScreen';
export { VersionsRow } from './components/VersionsRow';
export { VersionsScreen } from './components/VersionsScreen';
