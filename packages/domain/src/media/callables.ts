import { array, number, object, string } from 'yup';

import { defineCallable, idSchema } from '../core';
import { titleSchema } from '../project';
import { getMediaKind, MAX_BYTE_COUNT_BY_KIND } from './assets';
import { MEDIA_FORMATS, type MediaAsset, type MediaMime } from './types';
import { MAX_WAVEFORM_LEVEL, WAVEFORM_LENGTH } from './waveform';

export interface UploadTarget {
  url: string;
  /** The signature covers these headers and the content length. */
  headers: Record<string, string>;
  /** The object's key. */
  path: string;
}

function isMediaMime(value: unknown): value is MediaMime {
  return typeof value === 'string' && Object.hasOwn(MEDIA_FORMATS, value);
}

const contentFields = {
  mime: string<MediaMime>()
    .required()
    .test('mime', '${path} is not a supported format', isMediaMime),
  byteCount: number()
    .required()
    .integer()
    .positive()
    .when('mime', ([mime], schema) =>
      isMediaMime(mime) ? schema.max(MAX_BYTE_COUNT_BY_KIND[getMediaKind(mime)]) : schema
    ),
};

const mediaFileSchema = object({
  ...contentFields,
  id: idSchema,
  name: titleSchema,
  origin: string()
    .required()
    .oneOf(['recorded', 'imported'] as const),
  durationSeconds: number().min(0).nullable().defined(),
  waveform: array(number().required().integer().min(0).max(MAX_WAVEFORM_LEVEL))
    .max(WAVEFORM_LENGTH)
    .nullable()
    .defined(),
  aspectRatio: number().positive().nullable().defined(),
});

const sharedAssetSchema = object({ projectId: idSchema, assetId: idSchema });

/** A null `projectId` addresses the caller's private asset. */
const assetSchema = sharedAssetSchema.shape({ projectId: idSchema.nullable() });

/**
 * Adds an asset to a project. With `privateAssetId`, the caller's private object is copied
 * when it exists, and the asset is `done` without an upload.
 */
export const createMediaAssetCallable = defineCallable(
  'createMediaAsset',
  object({
    projectId: idSchema,
    file: mediaFileSchema,
    privateAssetId: idSchema.nullable(),
  })
).returning<MediaAsset>();

export const renameMediaAssetCallable = defineCallable(
  'renameMediaAsset',
  sharedAssetSchema.shape({ name: titleSchema })
).returning<MediaAsset>();

export const createMediaUploadUrlCallable = defineCallable(
  'createMediaUploadUrl',
  assetSchema.shape(contentFields)
).returning<UploadTarget>();

export const completeMediaUploadCallable = defineCallable(
  'completeMediaUpload',
  sharedAssetSchema
).returning<null>();

/** `url` is null while the object does not exist. */
export const createMediaDownloadUrlCallable = defineCallable(
  'createMediaDownloadUrl',
  assetSchema
).returning<{ url: string | null }>();

export const removePrivateMediaCallable = defineCallable(
  'removePrivateMedia',
  object({ assetId: idSchema })
).returning<null>();
