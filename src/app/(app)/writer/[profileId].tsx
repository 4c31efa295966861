export { WriterProfileScreen as default } from '@/features/search';
