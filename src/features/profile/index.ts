export { EditProfileScreen } from './components/EditProfileScreen';
export { ProfileSetupScreen } from './components/ProfileSetupScreen';
export { OwnProfileContext, useOwnProfile } from './hooks/useOwnProfile';
export { defineOwnProfileQuery } from './services/ownProfile';
