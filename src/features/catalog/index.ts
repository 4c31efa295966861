export { CatalogScreen } from './components/CatalogScreen';
export { CatalogSearchScreen } from './components/CatalogSearchScreen';
export { FolderScreen } from './components/FolderScreen';
export { RecentlyDeletedScreen } from './components/RecentlyDeletedScreen';
export { catalogEntryCollection, folderCollection } from './services/folders';
