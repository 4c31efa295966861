export * from './dictionaryFormat';
export * from './findRhymes';
export * from './words';
