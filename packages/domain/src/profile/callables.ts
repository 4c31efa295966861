import { array, boolean, object, string } from 'yup';

import { collapseWhitespace, defineCallable, LIMITS } from '../core';
import { handleSchema } from './handles';
import { GENRES, PROFILE_ROLES, SKILLS, type Profile } from './types';

export const profileFieldsSchema = object({
  displayName: string()
    .transform((value: unknown) =>
      typeof value === 'string' ? collapseWhitespace(value) : value
    )
    .required()
    .max(LIMITS.displayNameLength),
  handle: handleSchema,
  role: string().required().oneOf(PROFILE_ROLES),
  genres: array(string().required().oneOf(GENRES))
    .required()
    .max(LIMITS.profileGenreCount),
  skills: array(string().required().oneOf(SKILLS))
    .required()
    .max(LIMITS.profileSkillCount),
  bio: string().trim().defined().max(LIMITS.bioLength),
  searchable: boolean().required(),
});

/** Creates or updates the caller's profile. */
export const saveProfileCallable = defineCallable(
  'saveProfile',
  profileFieldsSchema
).returning<Profile>();
