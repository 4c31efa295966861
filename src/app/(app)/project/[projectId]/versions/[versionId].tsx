export { VersionScreen as default } from '@/features/versions';
