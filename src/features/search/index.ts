export { FindForProjectScreen, FindScreen } from './components/FindScreen';
export { WriterProfileScreen } from './components/WriterProfileScreen';
