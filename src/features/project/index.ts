export { getProfileColor } from './components/identityColors';
export { ProjectCover } from './components/ProjectCover';
export { ProjectPickerSheet } from './components/ProjectPickerSheet';
export { ProjectRoute } from './components/ProjectRoute';
export { WriterAvatar } from './components/WriterAvatar';
export { useIsProjectOnServer, useProject, useProjects } from './hooks/useProjects';
export { renderLyricsHtml } from './services/lyricsHtml';
export { getSectionLabel, listDetailLabels } from './services/projectLabels';
export {
  createProject,
  createProjectMutation,
  deleteProject,
  duplicateProject,
  restoreProject,
  updateProjectDeletionMutation,
  updateProjectDetails,
  updateProjectDetailsMutation,
} from './services/projectMutations';
export { cacheProject } from './services/projectQueries';
export { getWriter, type Writer } from './services/writers';
