import type { Genre } from '../profile';

export const MUSICAL_TONICS = [
  'C',
  'C♯',
  'D♭',
  'D',
  'E♭',
  'E',
  'F',
  'F♯',
  'G♭',
  'G',
  'G♯',
  'A♭',
  'A',
  'B♭',
  'B',
] as const;
export const MUSICAL_MODES = ['major', 'minor'] as const;

export interface MusicalKey {
  tonic: (typeof MUSICAL_TONICS)[number];
  mode: (typeof MUSICAL_MODES)[number];
}

/** The fields that any member edits. */
export interface ProjectDetails {
  title: string;
  musicalKey: MusicalKey | null;
  bpm: number | null;
  genre: Genre | null;
}

/** How a project credits a current or former member. */
export interface Participant {
  displayName: string;
  /** Index into the writer colours, unique among current members. */
  colorIndex: number;
}

/** `outdated`: the members changed after the latest proposal. */
export type SplitStatus = 'none' | 'open' | 'agreed' | 'outdated';

/** Times here and in every other document are epoch milliseconds. */
export interface Project extends ProjectDetails {
  id: string;
  ownerId: string;
  /** In order of joining. */
  memberIds: string[];
  /** By uid. An entry outlasts membership; only account deletion removes it. */
  participants: Record<string, Participant>;
  participantIds: string[];
  mainAudioId: string | null;
  splitStatus: SplitStatus;
  pendingApproverIds: string[];
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  deletedById: string | null;
}
