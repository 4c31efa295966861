export { WorkspaceScreen } from './components/WorkspaceScreen';
