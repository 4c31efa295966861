export { TranslationScreen as default } from '@/features/translation';
