export * from './callables';
export * from './creditDetails';
export * from './lyricCredits';
export * from './proposals';
export * from './shares';
export * from './types';
