import {
  buildReplacedTrackItem,
  COLLECTIONS,
  getMediaKind,
  type Profile,
  type Project,
  type RequestOf,
  type setMainTrackCallable,
} from '@couplet/domain';

import {
  createCallableError,
  getDocumentRef,
  readActiveProject,
  runTransaction,
} from '../core';
import { readSharedAsset } from '../media';

export function setMainTrack(
  { projectId, mediaId, replacedPosition }: RequestOf<typeof setMainTrackCallable>,
  caller: Profile
): Promise<Project> {
  const moodItems = COLLECTIONS.moodItems(projectId);
  return runTransaction(async (transaction) => {
    const project = await readActiveProject(projectId, caller.id, transaction);
    if (project.mainAudioId === mediaId) {
      return project;
    }
    const track = mediaId ? await readSharedAsset(projectId, mediaId, transaction) : null;
    if (track && getMediaKind(track.mime) !== 'audio') {
      throw createCallableError(
        'invalidRequest',
        `asset ${track.id} has type ${track.mime}, expected audio`
      );
    }

    if (project.mainAudioId) {
      const replacedTrack = await readSharedAsset(
        projectId,
        project.mainAudioId,
        transaction
      );
      transaction.set(
        getDocumentRef(moodItems, replacedTrack.id),
        buildReplacedTrackItem(replacedTrack, replacedPosition)
      );
    }
    if (track) {
      transaction.delete(getDocumentRef(moodItems, track.id));
    }
    const update = { mainAudioId: mediaId, updatedAt: Date.now() };
    transaction.update(getDocumentRef(COLLECTIONS.projects, projectId), update);
    return { ...project, ...update };
  });
}
