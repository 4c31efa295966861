export { FindScreen as default } from '@/features/search';
