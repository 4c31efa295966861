import { buildMediaAsset, COLLECTIONS, LIMITS } from '@couplet/domain';
import { deleteDoc, setDoc } from 'firebase/firestore';

import { buildMediaFile } from '../support/buildMediaFile';
import {
  createSharedProject,
  expectAllowed,
  expectDenied,
  getDocumentAs,
  getUserByRole,
  NON_OWNER_ROLES,
  type Caller,
  type SharedProject,
} from '../support/rules';

let shared: SharedProject;

beforeAll(async () => {
  shared = await createSharedProject();
});

function getAssetRef(user: Caller | null) {
  return getDocumentAs(user, COLLECTIONS.privateMediaAssets(shared.owner.id), 'asset-1');
}

function buildPrivateAsset() {
  const file = buildMediaFile({
    id: 'asset-1',
    mime: 'audio/mp4',
    durationSeconds: 4.2,
    waveform: [0, 100],
  });
  return buildMediaAsset(file, {
    ownerId: shared.owner.id,
    projectId: null,
    createdAt: Date.now(),
  });
}

test('a user saves, updates and deletes their private asset', async () => {
  const ref = getAssetRef(shared.owner);

  await expectAllowed(setDoc(ref, buildPrivateAsset()));
  await expectAllowed(setDoc(ref, { ...buildPrivateAsset(), uploadState: 'done' }));
  await expectAllowed(deleteDoc(ref));
});

test.each(NON_OWNER_ROLES)(
  '%s cannot write another user’s private asset',
  async (role) => {
    const ref = getAssetRef(getUserByRole(shared, role));

    await expectDenied(setDoc(ref, buildPrivateAsset()));
    await expectDenied(deleteDoc(ref));
  }
);

test.each([
  { ownerId: 'someone-else' },
  { projectId: 'project-1' },
  { mime: 'text/html' },
  { byteCount: LIMITS.audioByteCount + 1 },
  { name: 'a'.repeat(LIMITS.titleLength + 1) },
  { path: 'projects/other/asset' },
])('a private asset with %j is denied', async (fields) => {
  await expectDenied(
    setDoc(getAssetRef(shared.owner), { ...buildPrivateAsset(), ...fields })
  );
});
