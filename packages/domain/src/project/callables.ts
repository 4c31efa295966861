import { number, object, string } from 'yup';

import { defineCallable, idSchema, LIMITS } from '../core';
import { GENRES } from '../profile';
import { MUSICAL_MODES, MUSICAL_TONICS, type Project } from './types';

export const titleSchema = string().trim().required().max(LIMITS.titleLength);

/** The request of a callable that takes nothing but the project. */
export const projectRequestSchema = object({ projectId: idSchema });

/** An absent field is left as it is, so concurrent changes to different fields both apply. */
export const projectChangesSchema = object({
  title: string().trim().min(1).max(LIMITS.titleLength),
  musicalKey: object({
    tonic: string().required().oneOf(MUSICAL_TONICS),
    mode: string().required().oneOf(MUSICAL_MODES),
  })
    .nullable()
    .optional()
    .default(undefined),
  bpm: number().integer().min(LIMITS.minBpm).max(LIMITS.maxBpm).nullable(),
  genre: string().oneOf(GENRES).nullable(),
});

/** A repeated request returns the project that the first one created. */
export const createProjectCallable = defineCallable(
  'createProject',
  object({ projectId: idSchema, title: titleSchema })
).returning<Project>();

export const updateProjectDetailsCallable = defineCallable(
  'updateProjectDetails',
  object({ projectId: idSchema, changes: projectChangesSchema })
).returning<Project>();

/** Owner only. A repeated request keeps the first `deletedAt`. */
export const deleteProjectCallable = defineCallable(
  'deleteProject',
  projectRequestSchema
).returning<Project>();

/** Owner only. */
export const restoreProjectCallable = defineCallable(
  'restoreProject',
  projectRequestSchema
).returning<Project>();

/** A repeated `duplicateId` returns the project that the first request created. */
export const duplicateProjectCallable = defineCallable(
  'duplicateProject',
  object({ projectId: idSchema, duplicateId: idSchema, title: titleSchema })
).returning<Project>();
