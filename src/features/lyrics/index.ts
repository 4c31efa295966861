export * from './commands';
export * from './hooks/useLyrics';
export * from './hooks/useUnresolvedLyrics';
export { fetchLyricSections } from './services/lyricsQueries';
export { lyricEditsMutation } from './services/lyricsRegistry';
export * from './services/songLyrics';
export type { Lyrics } from './stores/Lyrics';
export type * from './types';
