import { object, string } from 'yup';

import { defineCallable, idSchema, LIMITS, positionSchema } from '../core';
import type { Project } from '../project';
import { normalizeLinkUrl } from './links';
import { MOOD_ITEM_KINDS } from './types';

export const moodNoteSchema = string().trim().required().max(LIMITS.shortTextLength);

export const linkTitleSchema = string().trim().max(LIMITS.titleLength);

export const linkUrlSchema = string()
  .trim()
  .required()
  .test(
    'link',
    '${path} is not an http or https URL',
    (url) => !url || normalizeLinkUrl(url) !== null
  )
  .transform((url: unknown) => (typeof url === 'string' && normalizeLinkUrl(url)) || url);

const nullSchema = string().nullable().oneOf([null]);

const moodItemContentSchema = object({
  id: idSchema,
  kind: string().required().oneOf(MOOD_ITEM_KINDS),
  text: string()
    .nullable()
    .defined()
    .when('kind', ([kind]) => {
      if (kind === 'note') return moodNoteSchema;
      return kind === 'link' ? linkTitleSchema.nullable() : nullSchema;
    }),
  url: string()
    .nullable()
    .defined()
    .when('kind', ([kind]) => (kind === 'link' ? linkUrlSchema : nullSchema)),
  position: positionSchema,
});

/** Adds an item, or changes the text and URL of one that the caller added. */
export const saveMoodItemCallable = defineCallable(
  'saveMoodItem',
  object({ projectId: idSchema, item: moodItemContentSchema })
).returning<null>();

export const moveMoodItemCallable = defineCallable(
  'moveMoodItem',
  object({ projectId: idSchema, itemId: idSchema, position: positionSchema })
).returning<null>();

export const removeMoodItemCallable = defineCallable(
  'removeMoodItem',
  object({ projectId: idSchema, itemId: idSchema })
).returning<null>();

/** The previous main track moves to `replacedPosition` on the board. A null `mediaId` sets none. */
export const setMainTrackCallable = defineCallable(
  'setMainTrack',
  object({
    projectId: idSchema,
    mediaId: idSchema.nullable(),
    replacedPosition: positionSchema,
  })
).returning<Project>();
