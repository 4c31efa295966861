export * from './callables';
export * from './planRestore';
export * from './types';
