import {
  buildLyricDocuments,
  buildProject,
  COLLECTIONS,
  type duplicateProjectCallable,
  type Profile,
  type Project,
  type RequestOf,
} from '@couplet/domain';

import {
  getCollectionRef,
  readActiveProject,
  readDocuments,
  runTransaction,
  setDocuments,
} from '../core';
import { readLyricSections } from '../lyrics';
import { copyProjectObjects, registerPendingCopy, type ObjectStorage } from '../media';
import { readCreatedProject, writeNewProject } from './projectCreation';

export async function duplicateProject(
  objectStorage: ObjectStorage,
  { projectId, duplicateId, title }: RequestOf<typeof duplicateProjectCallable>,
  caller: Profile
): Promise<Project> {
  const source = await readActiveProject(projectId, caller.id);
  // Checked before any object is copied, because `duplicateId` may name another user's project.
  const earlierDuplicate = await runTransaction((transaction) =>
    readCreatedProject(duplicateId, caller.id, transaction)
  );
  if (earlierDuplicate) {
    return earlierDuplicate;
  }

  const moodItems = await readDocuments(
    getCollectionRef(COLLECTIONS.moodItems(projectId))
  );
  const mediaAssets = await copyProjectObjects(objectStorage, projectId, duplicateId);
  const createdAt = Date.now();
  const { sections, lines } = buildLyricDocuments(
    await readLyricSections(projectId),
    createdAt
  );
  const duplicate: Project = {
    ...buildProject({
      projectId: duplicateId,
      title,
      owner: caller,
      createdAt,
    }),
    musicalKey: source.musicalKey,
    bpm: source.bpm,
    genre: source.genre,
    mainAudioId: source.mainAudioId,
    participants: source.participants,
    participantIds: source.participantIds,
  };

  const storedDuplicate = await runTransaction(async (transaction) => {
    const createdProject = await readCreatedProject(duplicateId, caller.id, transaction);
    if (createdProject) {
      return createdProject;
    }
    writeNewProject(transaction, duplicate);
    setDocuments(transaction, COLLECTIONS.sections(duplicateId), sections);
    setDocuments(transaction, COLLECTIONS.lines(duplicateId), lines);
    setDocuments(transaction, COLLECTIONS.moodItems(duplicateId), moodItems);
    setDocuments(transaction, COLLECTIONS.sharedMediaAssets(duplicateId), mediaAssets);
    return duplicate;
  });
  for (const asset of mediaAssets.filter(({ uploadState }) => uploadState !== 'done')) {
    await registerPendingCopy(objectStorage, {
      assetId: asset.id,
      sourceProjectId: projectId,
      targetProjectId: duplicateId,
    });
  }
  return storedDuplicate;
}
