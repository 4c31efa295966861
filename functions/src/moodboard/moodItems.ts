import {
  buildMoodItem,
  canRemoveMoodItem,
  COLLECTIONS,
  getMediaKind,
  type moveMoodItemCallable,
  type Profile,
  type removeMoodItemCallable,
  type RequestOf,
  type saveMoodItemCallable,
} from '@couplet/domain';

import {
  createCallableError,
  getDocumentRef,
  readActiveProject,
  readDocument,
  runTransaction,
} from '../core';
import {
  assertAssetOwner,
  readSharedAsset,
  removeSharedObject,
  type ObjectStorage,
} from '../media';

export function saveMoodItem(
  { projectId, item: content }: RequestOf<typeof saveMoodItemCallable>,
  caller: Profile
): Promise<null> {
  const itemRef = getDocumentRef(COLLECTIONS.moodItems(projectId), content.id);
  return runTransaction(async (transaction) => {
    const project = await readActiveProject(projectId, caller.id, transaction);
    const storedItem = await readDocument(itemRef, transaction);
    if (storedItem && storedItem.addedBy !== caller.id) {
      throw createCallableError(
        'notAddedByCaller',
        `uid ${caller.id} did not add item ${content.id}`
      );
    }
    // A repeated request can arrive after a co-writer made the clip the main track.
    if (content.id === project.mainAudioId) {
      return null;
    }

    const item = buildMoodItem(
      { ...content, position: storedItem?.position ?? content.position },
      caller.id
    );
    const asset = item.mediaId
      ? await readSharedAsset(projectId, item.mediaId, transaction)
      : null;
    if (asset) {
      assertAssetOwner(asset, caller.id);
    }
    const expectedKind =
      storedItem?.kind ?? (asset ? getMediaKind(asset.mime) : item.kind);
    if (item.kind !== expectedKind) {
      throw createCallableError(
        'invalidRequest',
        `item ${item.id} has kind ${item.kind}, expected ${expectedKind}`
      );
    }
    transaction.set(itemRef, item);
    transaction.update(getDocumentRef(COLLECTIONS.projects, projectId), {
      updatedAt: Date.now(),
    });
    return null;
  });
}

/** Moving an item that someone removed meanwhile does nothing. */
export async function moveMoodItem(
  { projectId, itemId, position }: RequestOf<typeof moveMoodItemCallable>,
  caller: Profile
): Promise<null> {
  await readActiveProject(projectId, caller.id);
  const itemRef = getDocumentRef(COLLECTIONS.moodItems(projectId), itemId);
  return runTransaction(async (transaction) => {
    if (await readDocument(itemRef, transaction)) {
      transaction.update(itemRef, { position });
    }
    return null;
  });
}

/** Removes the item's asset too. An object that outlives a failure here goes with the purge. */
export async function removeMoodItem(
  objectStorage: ObjectStorage,
  { projectId, itemId }: RequestOf<typeof removeMoodItemCallable>,
  caller: Profile
): Promise<null> {
  const project = await readActiveProject(projectId, caller.id);
  const itemRef = getDocumentRef(COLLECTIONS.moodItems(projectId), itemId);
  const removedItem = await runTransaction(async (transaction) => {
    const item = await readDocument(itemRef, transaction);
    if (item && !canRemoveMoodItem(item, project, caller.id)) {
      throw createCallableError(
        'notAddedByCaller',
        `uid ${caller.id} may not remove item ${itemId}`
      );
    }
    transaction.delete(itemRef);
    if (item?.mediaId) {
      transaction.delete(
        getDocumentRef(COLLECTIONS.sharedMediaAssets(projectId), item.mediaId)
      );
    }
    return item;
  });
  if (removedItem?.mediaId) {
    await removeSharedObject(objectStorage, projectId, removedItem.mediaId);
  }
  return null;
}
