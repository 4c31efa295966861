import {
  COLLECTIONS,
  duplicateProjectCallable,
  moveMoodItemCallable,
  removeMoodItemCallable,
  saveMoodItemCallable,
  setMainTrackCallable,
  type MoodItemContent,
  type Profile,
} from '@couplet/domain';

import { buildMediaFile } from '../support/buildMediaFile';
import {
  callAs,
  createProject,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  listStoredDocuments,
  storeUploadedAsset,
  type SharedProject,
} from '../support/functions';

let shared: SharedProject;
let projectId: string;

beforeAll(async () => {
  shared = await createSharedProject();
});

beforeEach(async () => {
  projectId = (await createProject(shared.owner, { cowriters: [shared.cowriter] })).id;
});

function saveItem(caller: Profile, fields: Partial<MoodItemContent> = {}) {
  const item: MoodItemContent = {
    id: 'item-1',
    kind: 'note',
    text: 'Slower',
    url: null,
    position: 'a0',
    ...fields,
  };
  return callAs(caller, saveMoodItemCallable, { projectId, item });
}

async function addClip(caller: Profile) {
  const asset = await storeUploadedAsset(caller, projectId, buildMediaFile());
  await saveItem(caller, { id: asset.id, kind: 'audio', text: null });
  return asset;
}

function setMainTrack(caller: Profile, mediaId: string | null) {
  return callAs(caller, setMainTrackCallable, {
    projectId,
    mediaId,
    replacedPosition: 'a1',
  });
}

function removeItem(caller: Profile, itemId = 'item-1') {
  return callAs(caller, removeMoodItemCallable, { projectId, itemId });
}

function listItems() {
  return listStoredDocuments(COLLECTIONS.moodItems(projectId));
}

test('a link gets https and is credited to the caller', async () => {
  await saveItem(shared.cowriter, { kind: 'link', text: null, url: ' example.com/x ' });

  expect(await listItems()).toMatchObject([
    { url: 'https://example.com/x', addedBy: shared.cowriter.id },
  ]);
});

test.each<[string, Partial<MoodItemContent>]>([
  ['a javascript: link', { kind: 'link', url: 'javascript:alert(1)' }],
  ['a note with a URL', { url: 'javascript:alert(1)' }],
  ['a blank note', { text: '  ' }],
  ['a note of 1,001 characters', { text: 'a'.repeat(1001) }],
])('refuses %s', async (_description, fields) => {
  await expectRefusal(saveItem(shared.owner, fields), 'invalidRequest');
});

test('a stranger cannot add an item', async () => {
  await expectRefusal(saveItem(shared.stranger), 'notMember');
});

test('even the project’s owner cannot edit a co-writer’s note', async () => {
  await saveItem(shared.cowriter);

  await expectRefusal(saveItem(shared.owner, { text: 'Faster' }), 'notAddedByCaller');
});

test('any member reorders the board', async () => {
  await saveItem(shared.owner);

  await callAs(shared.cowriter, moveMoodItemCallable, {
    projectId,
    itemId: 'item-1',
    position: 'a5',
  });

  expect(await listItems()).toMatchObject([{ position: 'a5', addedBy: shared.owner.id }]);
});

test('a co-writer cannot remove another writer’s item', async () => {
  await saveItem(shared.owner);

  await expectRefusal(removeItem(shared.cowriter), 'notAddedByCaller');
});

test('the owner removes a co-writer’s clip together with its asset', async () => {
  const clip = await addClip(shared.cowriter);

  await removeItem(shared.owner, clip.id);

  expect(await listItems()).toEqual([]);
  expect(await listStoredDocuments(COLLECTIONS.sharedMediaAssets(projectId))).toEqual([]);
});

test('replacing the main track moves the old one to the board', async () => {
  const oldTrack = await addClip(shared.owner);
  const newTrack = await addClip(shared.cowriter);
  await setMainTrack(shared.owner, oldTrack.id);

  const project = await setMainTrack(shared.cowriter, newTrack.id);

  expect(project.mainAudioId).toBe(newTrack.id);
  expect(await listItems()).toMatchObject([
    { mediaId: oldTrack.id, addedBy: shared.owner.id },
  ]);
});

test('a late removal does not delete a clip that became the main track', async () => {
  const clip = await addClip(shared.cowriter);
  await setMainTrack(shared.owner, clip.id);

  await removeItem(shared.cowriter, clip.id);

  expect(await listStoredDocuments(COLLECTIONS.sharedMediaAssets(projectId))).toEqual([
    clip,
  ]);
});

test('an image cannot be the main track', async () => {
  const image = await storeUploadedAsset(
    shared.owner,
    projectId,
    buildMediaFile({ mime: 'image/png' })
  );

  await expectRefusal(setMainTrack(shared.owner, image.id), 'invalidRequest');
});

test('a duplicate keeps the main track and the board', async () => {
  const track = await addClip(shared.owner);
  await setMainTrack(shared.owner, track.id);
  await saveItem(shared.owner);
  const duplicateId = createUniqueId();

  const duplicate = await callAs(shared.cowriter, duplicateProjectCallable, {
    projectId,
    duplicateId,
    title: 'Copy',
  });

  expect(duplicate.mainAudioId).toBe(track.id);
  expect(await listStoredDocuments(COLLECTIONS.moodItems(duplicateId))).toEqual(
    await listItems()
  );
  expect(await listStoredDocuments(COLLECTIONS.sharedMediaAssets(duplicateId))).toEqual([
    { ...track, projectId: duplicateId },
  ]);
});
