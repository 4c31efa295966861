export * from './mergeNoteBodies';
export * from './types';
