export { ReadingScreen as default } from '@/features/sharing';
