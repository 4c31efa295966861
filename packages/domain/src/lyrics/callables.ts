import { array, boolean, lazy, number, object, string } from 'yup';

import { defineCallable, idSchema, LIMITS, positionSchema } from '../core';
import type { RejectionReason } from './edits';
import { SECTION_KINDS, type Line, type Section } from './types';

const lineTextSchema = string()
  .defined()
  .max(LIMITS.lineLength)
  .matches(/^[^\n\r]*$/, '${path} must not contain a line break');

const lineEditSchema = object({
  type: string<'line'>().required().oneOf(['line']),
  id: idSchema,
  content: object({
    text: lineTextSchema,
    isDeleted: boolean().required(),
    baseRev: number().required().integer().min(0),
  })
    .optional()
    .default(undefined),
  placement: object({ sectionId: idSchema, position: positionSchema })
    .optional()
    .default(undefined),
  sourceLineId: idSchema.optional(),
  mergedIntoLineId: idSchema.optional(),
  revisionId: idSchema.optional(),
  keepsReplacedText: boolean(),
}).required();

const sectionEditSchema = object({
  type: string<'section'>().required().oneOf(['section']),
  id: idSchema,
  kind: string().oneOf(SECTION_KINDS),
  position: positionSchema.optional(),
  isDeleted: boolean(),
});

const revisionEditSchema = object({
  type: string<'revision'>().required().oneOf(['revision']),
  id: idSchema,
  lineId: idSchema,
  text: lineTextSchema,
});

const editSchema = lazy((edit: { type?: unknown } | null) => {
  if (edit?.type === 'section') {
    return sectionEditSchema;
  }
  return edit?.type === 'revision' ? revisionEditSchema : lineEditSchema;
});

const editGroupSchema = array(editSchema)
  .required()
  .min(1)
  .max(2)
  .test(
    'linePair',
    '${path} must be one edit, or edits of two different lines',
    (edits) =>
      edits.length < 2 ||
      (edits.every((edit) => edit?.type === 'line') && edits[0]?.id !== edits[1]?.id)
  );

export interface EditBatchResult {
  /** One entry for each group of the request; `null` for an accepted one. */
  rejections: (RejectionReason | null)[];
  /** The documents that the batch named, as stored after it. */
  lines: Line[];
  sections: Section[];
}

/** The result of one device's latest batch. Only the server reads it. */
export interface LyricReceipt {
  id: string;
  uid: string;
  batchId: string;
  /** Newest first. A delayed copy of one of these requests must not apply again. */
  earlierBatchIds: string[];
  /** An EditBatchResult. Firestore encodes one string faster than the fields of 100 lines. */
  resultJson: string;
}

/** Repeating the latest `batchId` of a device returns the first result and writes nothing. */
export const applyLyricEditsCallable = defineCallable(
  'applyLyricEdits',
  object({
    projectId: idSchema,
    deviceId: idSchema,
    batchId: idSchema,
    groups: array(editGroupSchema)
      .required()
      .min(1)
      .test(
        'editCount',
        `groups must hold at most ${LIMITS.editsPerBatch} edits`,
        (groups) => groups.flat().length <= LIMITS.editsPerBatch
      ),
  })
).returning<EditBatchResult>();
