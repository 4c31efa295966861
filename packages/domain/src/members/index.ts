export * from './callables';
export * from './memberChanges';
export * from './types';
