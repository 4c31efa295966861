export * from './callables';
export * from './links';
export * from './moodItems';
export * from './types';
