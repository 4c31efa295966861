export * from './catalogItems';
export * from './catalogSearch';
export * from './folderTree';
export * from './textSearch';
export * from './types';
