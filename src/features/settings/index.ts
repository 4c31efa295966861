export { DeleteAccountButton } from './components/DeleteAccountButton';
export { DeleteAccountScreen } from './components/DeleteAccountScreen';
export { DeletionProgressScreen } from './components/DeletionProgressScreen';
export { ProfileScreen } from './components/ProfileScreen';
export { SignOutButton } from './components/SignOutButton';
export { useIsDeletionRequested } from './hooks/useIsDeletionRequested';
