import {
  COLLECTIONS,
  getProjectSuccession,
  type ProjectSuccession,
} from '@couplet/domain';
import { FieldPath, FieldValue } from 'firebase-admin/firestore';

import { getDocumentRef, readDocument, runTransaction } from '../core';
import type { ObjectStorage } from '../media';
import { removeMember, transferOwnership } from '../members';
import { listCreditingProjects } from '../profile';
import { purgeProject } from '../project';

/** Marks a project without a successor deleted, so that nobody joins it before the purge. */
function releaseOwnership(
  projectId: string,
  uid: string
): Promise<ProjectSuccession | null> {
  const projectRef = getDocumentRef(COLLECTIONS.projects, projectId);
  return runTransaction(async (transaction) => {
    const project = await readDocument(projectRef, transaction);
    if (!project) {
      return null;
    }
    const succession = getProjectSuccession(project, uid);
    if (succession.kind === 'transfer') {
      await transferOwnership(transaction, project, succession.successorId);
    } else if (succession.kind === 'purge') {
      transaction.update(projectRef, { deletedAt: project.deletedAt ?? Date.now() });
    }
    return succession;
  });
}

/** Lines hold only the uid, so without its participant they read "Former member". */
function removeParticipant(projectId: string, uid: string): Promise<void> {
  const projectRef = getDocumentRef(COLLECTIONS.projects, projectId);
  return runTransaction(async (transaction) => {
    const project = await readDocument(projectRef, transaction);
    if (!project) {
      return;
    }
    if (project.memberIds.includes(uid)) {
      await removeMember(transaction, project, uid);
    }
    transaction.update(
      projectRef,
      new FieldPath('participants', uid),
      FieldValue.delete(),
      'participantIds',
      FieldValue.arrayRemove(uid)
    );
  });
}

/** Covers the projects that `uid` left earlier and other users' duplicates too. */
export async function withdrawFromProjects(
  objectStorage: ObjectStorage,
  uid: string
): Promise<void> {
  for (const { id } of await listCreditingProjects(uid)) {
    const succession = await releaseOwnership(id, uid);
    await (succession?.kind === 'purge'
      ? purgeProject(objectStorage, id)
      : removeParticipant(id, uid));
  }
}
