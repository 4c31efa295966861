export * from './buildProject';
export * from './callables';
export * from './retention';
export * from './types';
