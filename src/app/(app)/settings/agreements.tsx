export { AgreementsScreen as default } from '@/features/splits';
