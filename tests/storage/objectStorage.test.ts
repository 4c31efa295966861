import { randomBytes } from 'node:crypto';

import {
  COLLECTIONS,
  createMediaAssetCallable,
  createMediaUploadUrlCallable,
  deleteAccountCallable,
  duplicateProjectCallable,
  LIMITS,
  removeMemberCallable,
  removeMoodItemCallable,
  saveMoodItemCallable,
  type Profile,
} from '@couplet/domain';

import type { MediaStore } from '@/lib/media';
import { createSignedUrlMediaStore } from '@/production/signedUrlMediaStore';

import { createDevObjectStorage } from '../../dev/functions/createDevObjectStorage';
import { purgeExpiredProjects } from '../../functions/src/project/purgeProject';
import { buildMediaFile } from '../support/buildMediaFile';
import {
  callAs,
  createSharedProject,
  createUniqueId,
  expectRefusal,
  getStoredDocument,
  updateStoredDocument,
  type SharedProject,
} from '../support/functions';

// The production MediaStore calls the functions in this process and transfers over HTTP.

const AUDIO = randomBytes(300_000);
const CONTENT = { mime: 'audio/wav', byteCount: AUDIO.length } as const;
const objectStorage = createDevObjectStorage();
let shared: SharedProject;
let projectId: string;

beforeAll(() => {
  if (!process.env.STORAGE_BUCKET_URL) {
    throw new Error('STORAGE_BUCKET_URL is not set: see docs/media.md');
  }
});

beforeEach(async () => {
  shared = await createSharedProject();
  projectId = shared.project.id;
});

function createStore(user: Profile): MediaStore {
  return createSignedUrlMediaStore(
    (contract, request) => callAs(user, contract, request),
    {
      uploadFile: async (_uri, { url, headers }) => {
        const response = await fetch(url, { method: 'PUT', headers, body: AUDIO });
        expect(response.status).toBe(200);
      },
    }
  );
}

function createAsset(user: Profile, privateAssetId: string | null = null) {
  return callAs(user, createMediaAssetCallable, {
    projectId,
    file: buildMediaFile(CONTENT),
    privateAssetId,
  });
}

async function uploadSharedAudio(user: Profile): Promise<string> {
  const asset = await createAsset(user);
  return (
    await createStore(user).put('file:///take.wav', { ...asset, onProgress: jest.fn() })
  ).id;
}

async function uploadPrivateAudio(user: Profile): Promise<string> {
  const meta = {
    ...CONTENT,
    id: createUniqueId(),
    projectId: null,
    onProgress: jest.fn(),
  };
  return (await createStore(user).put('file:///hum.wav', meta)).id;
}

async function expectAudio(url: string | null): Promise<void> {
  const response = await fetch(url!);
  expect(Buffer.from(await response.arrayBuffer()).equals(AUDIO)).toBe(true);
}

async function signUpload() {
  const { id: assetId } = await createAsset(shared.owner);
  return callAs(shared.owner, createMediaUploadUrlCallable, {
    ...CONTENT,
    projectId,
    assetId,
  });
}

test('a co-writer downloads what the owner uploaded', async () => {
  const assetId = await uploadSharedAudio(shared.owner);

  expect(
    await getStoredDocument(COLLECTIONS.sharedMediaAssets(projectId), assetId)
  ).toMatchObject({ uploadState: 'done' });
  await expectAudio(await createStore(shared.cowriter).getUrl(assetId, projectId));
});

test('a stranger gets no URL', async () => {
  const assetId = await uploadSharedAudio(shared.owner);

  await expectRefusal(
    createStore(shared.stranger).getUrl(assetId, projectId),
    'notMember'
  );
});

test('a removed member gets no URL, even for their own upload', async () => {
  const assetId = await uploadSharedAudio(shared.cowriter);

  await callAs(shared.owner, removeMemberCallable, {
    projectId,
    memberId: shared.cowriter.id,
  });

  await expectRefusal(
    createStore(shared.cowriter).getUrl(assetId, projectId),
    'notMember'
  );
});

test('a co-writer gets no URL for a private asset', async () => {
  const assetId = await uploadPrivateAudio(shared.owner);

  expect(await createStore(shared.cowriter).getUrl(assetId, null)).toBeNull();
});

test('the object is not readable without the signature', async () => {
  const url = await createStore(shared.owner).getUrl(
    await uploadSharedAudio(shared.owner),
    projectId
  );

  expect((await fetch(url!.replace(/\?.*/, ''))).status).toBe(403);
});

test('the server signs no upload over the limit', async () => {
  const request = {
    ...CONTENT,
    byteCount: LIMITS.audioByteCount + 1,
    projectId: null,
    assetId: 'asset-1',
  };

  await expectRefusal(
    callAs(shared.owner, createMediaUploadUrlCallable, request),
    'invalidRequest'
  );
});

test('storage refuses a body that is larger than the signed size', async () => {
  const { url, headers, path } = await signUpload();

  const response = await fetch(url, {
    method: 'PUT',
    headers,
    body: Buffer.alloc(AUDIO.length + 1),
  });

  expect(response.status).toBe(403);
  expect(await objectStorage.getByteCount(path)).toBeNull();
});

test('storage refuses another type than the signed one', async () => {
  const { url } = await signUpload();

  const response = await fetch(url, {
    method: 'PUT',
    headers: { 'Content-Type': 'text/html' },
    body: AUDIO,
  });

  expect(response.status).toBe(403);
});

test('a project keeps its copy of a private asset that is removed', async () => {
  const privateAssetId = await uploadPrivateAudio(shared.owner);
  const copy = await createAsset(shared.owner, privateAssetId);

  await createStore(shared.owner).remove(privateAssetId);

  expect(await createStore(shared.owner).getUrl(privateAssetId, null)).toBeNull();
  await expectAudio(await createStore(shared.cowriter).getUrl(copy.id, projectId));
});

test('a duplicate has its own copy of each object', async () => {
  const assetId = await uploadSharedAudio(shared.owner);
  const duplicateId = createUniqueId();

  await callAs(shared.cowriter, duplicateProjectCallable, {
    projectId,
    duplicateId,
    title: 'Copy',
  });

  await expectAudio(await createStore(shared.cowriter).getUrl(assetId, duplicateId));
});

test('removing a clip removes its object', async () => {
  const itemId = await uploadSharedAudio(shared.owner);
  await callAs(shared.owner, saveMoodItemCallable, {
    projectId,
    item: { id: itemId, kind: 'audio', text: null, url: null, position: 'a0' },
  });

  await callAs(shared.owner, removeMoodItemCallable, { projectId, itemId });

  expect(await createStore(shared.owner).getUrl(itemId, projectId)).toBeNull();
});

test('the purge removes the project’s objects', async () => {
  await Promise.all([
    uploadSharedAudio(shared.owner),
    uploadSharedAudio(shared.cowriter),
  ]);
  await updateStoredDocument(COLLECTIONS.projects, projectId, { deletedAt: 1 });
  expect(await objectStorage.listKeys(`projects/${projectId}/`)).toHaveLength(2);

  await purgeExpiredProjects(objectStorage, Date.now());

  expect(await objectStorage.listKeys(`projects/${projectId}/`)).toEqual([]);
});

test('account deletion removes private objects and keeps shared ones', async () => {
  await uploadPrivateAudio(shared.cowriter);
  const assetId = await uploadSharedAudio(shared.cowriter);

  await callAs(shared.cowriter, deleteAccountCallable, {});

  expect(await objectStorage.listKeys(`users/${shared.cowriter.id}/`)).toEqual([]);
  await expectAudio(await createStore(shared.owner).getUrl(assetId, projectId));
});
