export const PROFILE_ROLES = ['songwriter', 'producer', 'both'] as const;
export type ProfileRole = (typeof PROFILE_ROLES)[number];

export const GENRES = [
  'pop',
  'rnb',
  'hiphop',
  'country',
  'indie',
  'rock',
  'folk',
  'electronic',
  'dance',
  'latin',
  'afrobeats',
  'kpop',
  'soul',
  'jazz',
  'gospel',
  'reggae',
  'metal',
  'musicalTheatre',
] as const;
export type Genre = (typeof GENRES)[number];

export const SKILLS = [
  'topline',
  'lyrics',
  'beats',
  'vocals',
  'mixing',
  'melody',
  'arranging',
  'guitar',
  'keys',
  'bass',
  'drums',
  'strings',
  'rap',
  'soundDesign',
  'vocalProduction',
  'mastering',
] as const;
export type Skill = (typeof SKILLS)[number];

/** The fields that a user edits. */
export interface ProfileFields {
  displayName: string;
  handle: string;
  role: ProfileRole;
  genres: Genre[];
  skills: Skill[];
  bio: string;
  searchable: boolean;
}

/** Fields derived from ProfileFields so that one Firestore query can filter profiles. */
export interface ProfileSearchIndex {
  tags: Partial<Record<Genre | Skill, true>>;
  namePrefixes: string[];
}

export interface Profile extends ProfileFields, ProfileSearchIndex {
  /** The auth uid. */
  id: string;
  createdAt: number;
}

/** Reserves a handle for one profile. */
export interface HandleReservation {
  /** The handle. */
  id: string;
  profileId: string;
}
