export { useIsProjectOnServer, useProject, useProjects } from './hooks/useProjects';
export { listDetailLabels } from './services/projectLabels';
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
