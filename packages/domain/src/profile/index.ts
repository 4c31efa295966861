export * from './callables';
export * from './handles';
export * from './searchIndex';
export * from './types';
