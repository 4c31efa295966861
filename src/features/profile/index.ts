export { OwnProfileContext, useOwnProfile } from './hooks/useOwnProfile';
export { defineOwnProfileQuery } from './services/ownProfile';
