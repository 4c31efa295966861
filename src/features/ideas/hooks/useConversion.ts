import type { Idea, Project } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';

import { useOwnProfile } from '@/features/profile';
import { useProject } from '@/features/project';
import { useSession } from '@/lib/session';

import { convertIdea } from '../services/conversion';
import {
  openIdeaInProject,
  showAudioNotCopied,
  showSongLimit,
} from '../services/ideaActions';
import { saveIdea } from '../services/ideas';

type ConversionState =
  | { status: 'notConverted' | 'projectDeleted' }
  /** `project` is `null` until it has reached this phone. */
  | { status: 'converted'; project: Project | null };

export interface Conversion {
  state: ConversionState;
  isPending: boolean;
  /** Opens the idea's project, after creating it if there is none. */
  convert: () => void;
}

function useConversionState({ convertedProjectId }: Idea): ConversionState {
  const project = useProject(convertedProjectId ?? '');
  if (convertedProjectId === null) {
    return { status: 'notConverted' };
  }
  if (project.status !== 'ready') {
    return { status: 'converted', project: null };
  }
  return project.data?.deletedAt === null
    ? { status: 'converted', project: project.data }
    : { status: 'projectDeleted' };
}

export function useConversion(idea: Idea): Conversion {
  const session = useSession();
  const profile = useOwnProfile();
  const state = useConversionState(idea);
  const { mutate, isPending } = useMutation({
    mutationFn: () => {
      if (state.status === 'projectDeleted') {
        saveIdea(session, { ...idea, convertedProjectId: null });
      }
      return convertIdea(session, profile, idea.id);
    },
    onSuccess: (result) => {
      if (result.status === 'converted') {
        openIdeaInProject(idea, result.projectId);
      } else {
        showSongLimit(result.limit);
      }
    },
    onError: showAudioNotCopied,
  });
  return { state, isPending, convert: () => mutate() };
}
