export { catalogEntryCollection, folderCollection } from './services/filing';
