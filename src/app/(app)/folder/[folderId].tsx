export { FolderScreen as default } from '@/features/catalog';
