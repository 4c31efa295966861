export { CreditDetailsScreen as default } from '@/features/splits';
