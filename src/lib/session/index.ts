export * from './createSession';
export * from './hooks';
export * from './SessionProvider';
export * from './types';
