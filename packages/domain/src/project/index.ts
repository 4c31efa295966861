export * from './buildProject';
export * from './callables';
export * from './types';
