export * from './createSession';
export * from './hooks';
export * from './readPendingPayloads';
export * from './SessionProvider';
export * from './types';
