import { catalogEntryCollection, folderCollection } from '@/features/catalog';
import { ideaCollection } from '@/features/ideas';
import { blockedProfilesCollection } from '@/features/invitations';
import { lyricEditsMutation } from '@/features/lyrics';
import { MEDIA_MUTATIONS } from '@/features/media';
import { changeMoodBoardMutation } from '@/features/moodboard';
import {
  createProjectMutation,
  updateProjectDeletionMutation,
  updateProjectDetailsMutation,
} from '@/features/project';
import { savePrivateNoteMutation } from '@/features/notes';
import { creditSettingsCollection } from '@/features/splits';
import { changeTranslationMutation } from '@/features/translation';
import type { SessionMutation } from '@/lib/session';

/** Every kind of queued write. The queue needs them at start-up to replay what it stored. */
export const MUTATION_DEFINITIONS: readonly SessionMutation[] = [
  createProjectMutation,
  updateProjectDetailsMutation,
  updateProjectDeletionMutation,
  folderCollection.mutation,
  catalogEntryCollection.mutation,
  ideaCollection.mutation,
  blockedProfilesCollection.mutation,
  creditSettingsCollection.mutation,
  savePrivateNoteMutation,
  lyricEditsMutation,
  ...MEDIA_MUTATIONS,
  changeMoodBoardMutation,
  changeTranslationMutation,
];
