export * from './callables';
export * from './database';
export * from './errors';
export * from './projectAccess';
export * from './rateLimits';
