export * from './formatLyricsAsText';
export * from './parseLyrics';
export * from './wrapLine';
