export * from './createJsonStorage';
export * from './types';
