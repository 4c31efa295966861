export { FindForProjectScreen as default } from '@/features/search';
