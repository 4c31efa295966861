export * from './isDraftVisible';
export * from './types';
