import { object } from 'yup';

import { defineCallable, idSchema } from '../core';
import { titleSchema } from '../project';
import type { Version } from './types';

/** A repeated `versionId` returns the version that the first request saved. */
export const saveVersionCallable = defineCallable(
  'saveVersion',
  object({ projectId: idSchema, versionId: idSchema, name: titleSchema })
).returning<Version>();

/** Saves the present lyrics as `backupVersionId`, which it returns, then restores `versionId`. */
export const restoreVersionCallable = defineCallable(
  'restoreVersion',
  object({ projectId: idSchema, versionId: idSchema, backupVersionId: idSchema })
).returning<Version>();
