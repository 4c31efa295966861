export * from './callFunction';
export * from './documents';
export * from './requestFailure';
export * from './types';
