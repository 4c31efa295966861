import { waitFor } from '@testing-library/react-native';

import type { Session } from '@/lib/session';

import { buildMediaFile } from '../../../../tests/support/buildMediaFile';
import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { writeTemporaryFile } from '../../../../tests/support/createMemoryFiles';
import { readPrivateAsset } from '../services/assetCollections';
import { getLocalUri, getMediaFileName } from '../services/localMedia';
import { removePrivateAsset, savePrivateAsset } from '../services/privateAssets';
import { addSharedAsset, copyAssetToProject } from '../services/sharedAssets';
import { getUploadQueue, startUploads } from '../services/uploads';

async function saveAudio(session: Session) {
  const file = buildMediaFile();
  await session.dependencies.localFiles.moveFile(
    writeTemporaryFile(new Uint8Array(file.byteCount)),
    getMediaFileName(session, file)
  );
  return savePrivateAsset(session, file);
}

function getUploadStatus(session: Session, assetId: string) {
  return getUploadQueue(session).store.getState()[assetId]?.status;
}

function waitForUpload(session: Session, assetId: string) {
  return waitFor(() =>
    expect(readPrivateAsset(session, assetId)?.uploadState).toBe('done')
  );
}

async function failUpload() {
  const session = createMediaSession();
  jest
    .spyOn(session.dependencies.mediaStore, 'put')
    .mockRejectedValueOnce(new Error('status 503'));
  startUploads(session);
  const asset = await saveAudio(session);
  await waitFor(() => expect(getUploadStatus(session, asset.id)?.state).toBe('failed'));
  return { session, asset };
}

test('keeps an upload local until there is a connection', async () => {
  const session = createMediaSession();
  session.connection.setState({ isOnline: false });
  startUploads(session);
  const asset = await saveAudio(session);
  expect(getUploadStatus(session, asset.id)).toEqual({ state: 'local' });

  session.connection.setState({ isOnline: true });

  await waitForUpload(session, asset.id);
});

test('publishes the progress of a running upload', async () => {
  const session = createMediaSession();
  jest
    .spyOn(session.dependencies.mediaStore, 'put')
    .mockImplementation((_uri, { onProgress }) => new Promise(() => onProgress(0.4)));
  startUploads(session);

  const asset = await saveAudio(session);

  await waitFor(() =>
    expect(getUploadStatus(session, asset.id)).toEqual({
      state: 'uploading',
      progress: 0.4,
    })
  );
});

test('finishes a failed upload on retry', async () => {
  const { session, asset } = await failUpload();

  getUploadQueue(session).retry(asset.id);

  await waitForUpload(session, asset.id);
});

test('finishes a failed upload after a restart', async () => {
  const { session, asset } = await failUpload();

  const restartedSession = createMediaSession(session.uid);
  startUploads(restartedSession);

  await waitForUpload(restartedSession, asset.id);
});

test('does not resume the upload of a removed asset', async () => {
  const { session, asset } = await failUpload();

  await removePrivateAsset(session, asset.id);

  expect(getUploadStatus(createMediaSession(session.uid), asset.id)).toBeUndefined();
});

test('starts no upload into a project before the server acknowledges the asset', () => {
  const session = createMediaSession();
  const file = buildMediaFile();
  startUploads(session);

  addSharedAsset(session, 'project-1', file);

  expect(getUploadStatus(session, file.id)).toBeUndefined();
});

test('keeps the project’s file when the private asset is removed before any upload', async () => {
  const session = createMediaSession();
  const asset = await saveAudio(session);
  const copy = await copyAssetToProject(session, asset, 'project-1');

  await removePrivateAsset(session, asset.id);

  expect(await getLocalUri(session, copy)).not.toBeNull();
});
