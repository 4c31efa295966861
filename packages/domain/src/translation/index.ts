export * from './callables';
export * from './languages';
export * from './translatedSections';
export * from './translationChanges';
export * from './types';
