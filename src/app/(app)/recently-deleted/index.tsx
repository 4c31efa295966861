export { RecentlyDeletedScreen as default } from '@/features/catalog';
