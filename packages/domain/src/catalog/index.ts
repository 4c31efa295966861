export * from './catalogItems';
export * from './folderTree';
export * from './types';
