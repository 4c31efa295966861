export * from './formatters';
export * from './types';
