import {
  COLLECTIONS,
  completeMediaUploadCallable,
  createMediaAssetCallable,
  createMediaDownloadUrlCallable,
  createMediaUploadUrlCallable,
  deleteAccountCallable,
  duplicateProjectCallable,
  LIMITS,
  renameMediaAssetCallable,
  type MediaFile,
} from '@couplet/domain';

import { createFakeObjectStorage } from '../../dev/fakes/createFakeObjectStorage';
import { createDevFunctions } from '../../dev/functions/createDevFunctions';
import { buildMediaFile } from '../support/buildMediaFile';
import {
  createCallAs,
  createProject,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  getStoredDocument,
  type Caller,
  type SharedProject,
} from '../support/functions';

const byteCountByKey = new Map<string, number>();
const callAs = createCallAs(
  createDevFunctions({ objectStorage: createFakeObjectStorage(byteCountByKey) })
);
let shared: SharedProject;
let projectId: string;

beforeAll(async () => {
  shared = await createSharedProject();
  projectId = shared.project.id;
});

function createAsset(
  caller: Caller,
  fields: Partial<MediaFile> = {},
  privateAssetId: string | null = null
) {
  return callAs(caller, createMediaAssetCallable, {
    projectId,
    file: buildMediaFile(fields),
    privateAssetId,
  });
}

test('a repeated request returns the first asset', async () => {
  const asset = await createAsset(shared.cowriter);

  expect(await createAsset(shared.cowriter, { id: asset.id })).toEqual(asset);
});

test('the server sets the owner and the upload state, whatever the request says', async () => {
  const claimedFields = { name: 'Take', ownerId: shared.owner.id, uploadState: 'done' };

  expect(await createAsset(shared.cowriter, claimedFields)).toMatchObject({
    ownerId: shared.cowriter.id,
    uploadState: 'local',
  });
});

test('a stranger cannot add an asset', async () => {
  await expectRefusal(createAsset(shared.stranger), 'notMember');
});

test.each([
  { mime: 'audio/wav', byteCount: LIMITS.audioByteCount + 1 },
  { mime: 'image/png', byteCount: LIMITS.imageByteCount + 1 },
  { mime: 'audio/wav', byteCount: 0 },
  { mime: 'text/html', byteCount: 10 },
])('refuses $byteCount bytes of $mime', async (fields) => {
  await expectRefusal(
    createAsset(shared.owner, fields as Partial<MediaFile>),
    'invalidRequest'
  );
});

test('an uploaded private asset is copied without another upload', async () => {
  byteCountByKey.set(`users/${shared.owner.id}/idea-1`, 2048);

  const asset = await createAsset(shared.owner, { byteCount: 2048 }, 'idea-1');

  expect(asset.uploadState).toBe('done');
  expect(byteCountByKey.get(`projects/${projectId}/${asset.id}`)).toBe(2048);
});

test('another user’s private asset is not copied', async () => {
  byteCountByKey.set(`users/${shared.owner.id}/idea-2`, 2048);

  const asset = await createAsset(shared.cowriter, { byteCount: 2048 }, 'idea-2');

  expect(asset.uploadState).toBe('local');
});

test('an asset is done only once its object exists', async () => {
  const { id: assetId, byteCount } = await createAsset(shared.owner);
  const completeUpload = () =>
    callAs(shared.owner, completeMediaUploadCallable, { projectId, assetId });
  await expectRefusal(completeUpload(), 'uploadIncomplete');

  byteCountByKey.set(`projects/${projectId}/${assetId}`, byteCount);
  await completeUpload();

  expect(
    await getStoredDocument(COLLECTIONS.sharedMediaAssets(projectId), assetId)
  ).toMatchObject({ uploadState: 'done' });
});

test('a co-writer gets no download URL before the upload', async () => {
  const { id: assetId } = await createAsset(shared.owner);

  expect(
    await callAs(shared.cowriter, createMediaDownloadUrlCallable, { projectId, assetId })
  ).toEqual({ url: null });
});

test('only whoever added an asset uploads its file', async () => {
  const { id: assetId, mime, byteCount } = await createAsset(shared.cowriter);

  await expectRefusal(
    callAs(shared.owner, createMediaUploadUrlCallable, {
      projectId,
      assetId,
      mime,
      byteCount,
    }),
    'notAddedByCaller'
  );
});

test('whoever added an asset renames it', async () => {
  const { id: assetId } = await createAsset(shared.cowriter);
  const request = { projectId, assetId, name: ' Hook ' };

  expect(await callAs(shared.cowriter, renameMediaAssetCallable, request)).toMatchObject({
    name: 'Hook',
  });
});

test('another member cannot rename an asset', async () => {
  const { id: assetId } = await createAsset(shared.cowriter);
  const request = { projectId, assetId, name: 'Hook' };

  await expectRefusal(
    callAs(shared.owner, renameMediaAssetCallable, request),
    'notAddedByCaller'
  );
});

test('an upload reaches the duplicates that were made before it finished', async () => {
  const { id: assetId, byteCount } = await createAsset(shared.cowriter);
  const duplicateProject = (sourceId: string) =>
    callAs(shared.owner, duplicateProjectCallable, {
      projectId: sourceId,
      duplicateId: createUniqueId(),
      title: 'Copy',
    });
  const duplicate = await duplicateProject(projectId);
  const nestedDuplicate = await duplicateProject(duplicate.id);

  byteCountByKey.set(`projects/${projectId}/${assetId}`, byteCount);
  await callAs(shared.cowriter, completeMediaUploadCallable, { projectId, assetId });

  for (const { id } of [duplicate, nestedDuplicate]) {
    expect(byteCountByKey.get(`projects/${id}/${assetId}`)).toBe(byteCount);
    expect(
      await getStoredDocument(COLLECTIONS.sharedMediaAssets(id), assetId)
    ).toMatchObject({ uploadState: 'done' });
  }
});

test('account deletion removes private and solo objects, and keeps shared ones', async () => {
  const { project, cowriter } = await createSharedProject();
  const soloProject = await createProject(cowriter);
  const sharedKey = `projects/${project.id}/take`;
  const keys = [
    `users/${cowriter.id}/idea`,
    `projects/${soloProject.id}/take`,
    sharedKey,
  ];
  keys.forEach((key) => byteCountByKey.set(key, 2048));

  await callAs(cowriter, deleteAccountCallable, {});

  expect(keys.filter((key) => byteCountByKey.has(key))).toEqual([sharedKey]);
});
