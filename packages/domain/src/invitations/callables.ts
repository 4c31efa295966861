import { object } from 'yup';

import { defineCallable, idSchema } from '../core';
import { handleSchema } from '../profile';
import { projectRequestSchema, type Project } from '../project';
import { inviteCodeSchema } from './inviteCodes';
import type { Invitation, InviteLink, InviteLinkPreview } from './types';

const recipientRequestSchema = object({ projectId: idSchema, toId: idSchema });

export const inviteCodeRequestSchema = object({ code: inviteCodeSchema });

/** Invites a searchable profile. */
export const inviteProfileCallable = defineCallable(
  'inviteProfile',
  recipientRequestSchema
).returning<Invitation>();

/** Invites the holder of an exact handle, searchable or not. */
export const inviteByHandleCallable = defineCallable(
  'inviteByHandle',
  object({ projectId: idSchema, handle: handleSchema })
).returning<Invitation>();

export const revokeInvitationCallable = defineCallable(
  'revokeInvitation',
  recipientRequestSchema
).returning<null>();

/** A repeated request returns the project again. */
export const acceptInvitationCallable = defineCallable(
  'acceptInvitation',
  projectRequestSchema
).returning<Project>();

export const declineInvitationCallable = defineCallable(
  'declineInvitation',
  projectRequestSchema
).returning<null>();

/** The response is the only place where the code ever appears. */
export const createInviteLinkCallable = defineCallable(
  'createInviteLink',
  projectRequestSchema
).returning<{ code: string; link: InviteLink }>();

export const revokeInviteLinkCallable = defineCallable(
  'revokeInviteLink',
  object({ projectId: idSchema, linkId: idSchema })
).returning<null>();

export const previewInviteLinkCallable = defineCallable(
  'previewInviteLink',
  inviteCodeRequestSchema
).returning<InviteLinkPreview>();

/** For a current member it returns the project and leaves the link unused. */
export const acceptInviteLinkCallable = defineCallable(
  'acceptInviteLink',
  inviteCodeRequestSchema
).returning<Project>();
