export { SplitsScreen as default } from '@/features/splits';
