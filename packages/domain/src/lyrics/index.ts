export * from './applyEditBatch';
export * from './callables';
export * from './edits';
export * from './lyricSections';
export * from './LyricsWorkingCopy';
export * from './types';
