export * from './lineCommands';
export * from './resolveConflict';
export * from './sectionCommands';
export { getOutline } from './structure';
export * from './textCommands';
export { countCommonPrefix, countCommonSuffix } from './textRanges';
export * from './undoCommands';
