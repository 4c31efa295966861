import type { Profile } from '../profile';
import type { Project } from './types';

interface BuildProjectOptions {
  projectId: string;
  title: string;
  owner: Pick<Profile, 'id' | 'displayName'>;
  createdAt: number;
}

/** The initial state of a project, as the server stores it and the app shows it while queued. */
export function buildProject({
  projectId,
  title,
  owner,
  createdAt,
}: BuildProjectOptions): Project {
  return {
    id: projectId,
    title,
    musicalKey: null,
    bpm: null,
    genre: null,
    ownerId: owner.id,
    memberIds: [owner.id],
    participants: { [owner.id]: { displayName: owner.displayName, colorIndex: 0 } },
    participantIds: [owner.id],
    mainAudioId: null,
    splitStatus: 'none',
    pendingApproverIds: [],
    createdAt,
    updatedAt: createdAt,
    deletedAt: null,
    deletedById: null,
  };
}
