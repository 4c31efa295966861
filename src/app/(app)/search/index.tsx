export { CatalogSearchScreen as default } from '@/features/catalog';
