import { object } from 'yup';

import { defineCallable, idSchema } from '../core';
import { projectRequestSchema, type Project } from '../project';

const memberRequestSchema = object({ projectId: idSchema, memberId: idSchema });

export const removeMemberCallable = defineCallable(
  'removeMember',
  memberRequestSchema
).returning<Project>();

export const leaveProjectCallable = defineCallable(
  'leaveProject',
  projectRequestSchema
).returning<null>();

/** `memberId` becomes the owner, and the caller stays as a co-writer. */
export const transferOwnershipCallable = defineCallable(
  'transferOwnership',
  memberRequestSchema
).returning<Project>();
