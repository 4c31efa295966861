export { VersionsScreen as default } from '@/features/versions';
