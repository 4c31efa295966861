export { ExportTranslationRow } from './components/ExportTranslationRow';
export { TranslationScreen } from './components/TranslationScreen';
export { changeTranslationMutation } from './services/translationDocuments';
