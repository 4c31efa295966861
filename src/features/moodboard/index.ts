export { AudioMoodTab } from './components/AudioMoodTab';
export { DockedPlayer } from './components/DockedPlayer';
export { useMoodBoard } from './hooks/useMoodBoard';
export { addFileToProject, addPrivateAssetToProject } from './services/boardActions';
export { changeMoodBoardMutation } from './services/boardMutations';
