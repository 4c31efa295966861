import { COLLECTIONS, getPurgeCutoff } from '@couplet/domain';
import { getFirestore } from 'firebase-admin/firestore';

import {
  deleteMatchingDocuments,
  getCollectionRef,
  getDocumentRef,
  readDocument,
  readDocuments,
} from '../core';
import { deleteProjectInvitations } from '../invitations';
import { removeProjectObjects, type ObjectStorage } from '../media';

/** Deletes the assistant messages and translations that each of `uids` has for the project. */
async function deleteParticipantDocuments(
  projectId: string,
  uids: readonly string[]
): Promise<void> {
  const collections = uids.flatMap((uid) => [
    getCollectionRef(COLLECTIONS.assistantMessages(uid)),
    getCollectionRef(COLLECTIONS.translations(uid)),
  ]);
  await deleteMatchingDocuments(
    collections.map((collection) => collection.where('projectId', '==', projectId))
  );
}

/**
 * Removes a project for good. The project document goes last, so a run that fails midway
 * is found and completed by the next one.
 */
export async function purgeProject(
  objectStorage: ObjectStorage,
  projectId: string
): Promise<void> {
  const projectRef = getDocumentRef(COLLECTIONS.projects, projectId);
  const project = await readDocument(projectRef);

  await deleteProjectInvitations(projectId);
  await deleteParticipantDocuments(projectId, project?.participantIds ?? []);
  await removeProjectObjects(objectStorage, projectId);
  for (const subcollection of await projectRef.listCollections()) {
    await getFirestore().recursiveDelete(subcollection);
  }

  const batch = getFirestore().batch();
  for (const uid of project?.participantIds ?? []) {
    batch.delete(getDocumentRef(COLLECTIONS.catalogEntries(uid), projectId));
  }
  await batch.delete(projectRef).commit();
}

/** One project's failure does not stop the others; the failures are thrown at the end. */
export async function purgeExpiredProjects(
  objectStorage: ObjectStorage,
  now: number
): Promise<void> {
  const expiredProjects = await readDocuments(
    getCollectionRef(COLLECTIONS.projects).where('deletedAt', '<=', getPurgeCutoff(now))
  );
  const errors: Error[] = [];
  for (const { id } of expiredProjects) {
    try {
      await purgeProject(objectStorage, id);
    } catch (cause) {
      errors.push(new Error(`purge of project ${id} failed`, { cause }));
    }
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} projects were not purged`);
  }
}
