export * from './createJsonStorage';
export * from './readValues';
export * from './types';
