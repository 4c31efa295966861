export { blockedProfilesCollection } from './services/blockedProfiles';
