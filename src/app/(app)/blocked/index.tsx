export { BlockedPeopleScreen as default } from '@/features/invitations';
