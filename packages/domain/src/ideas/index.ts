export * from './ideas';
export * from './ideaSearch';
export * from './types';
