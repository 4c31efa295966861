export { InviteLinkScreen as default } from '@/features/invitations';
