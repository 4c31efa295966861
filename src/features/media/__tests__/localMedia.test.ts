import { buildMediaAsset, type MediaAsset } from '@couplet/domain';

import type { Session } from '@/lib/session';

import { buildMediaFile } from '../../../../tests/support/buildMediaFile';
import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { writeTemporaryFile } from '../../../../tests/support/createMemoryFiles';
import { MAX_DOWNLOADED_BYTE_COUNT } from '../services/downloadIndex';
import { ensureLocalCopy, getLocalUri, getMediaFileName } from '../services/localMedia';

let session: Session;

beforeEach(() => {
  jest.useFakeTimers();
  session = createMediaSession();
  jest
    .spyOn(session.dependencies.mediaStore, 'getUrl')
    .mockResolvedValue(writeTemporaryFile(new Uint8Array(1)));
});
afterEach(() => jest.useRealTimers());

/** Two of these fill the download limit. */
function buildLargeAsset(): MediaAsset {
  return buildMediaAsset(buildMediaFile({ byteCount: MAX_DOWNLOADED_BYTE_COUNT / 2 }), {
    ownerId: session.uid,
    projectId: null,
    createdAt: 0,
  });
}

async function accessInOrder(assets: MediaAsset[]): Promise<void> {
  for (const asset of assets) {
    jest.advanceTimersByTime(1);
    await ensureLocalCopy(session, asset);
  }
}

test('evicts the least recently used download over the limit', async () => {
  const [reusedAsset, staleAsset] = [buildLargeAsset(), buildLargeAsset()];

  await accessInOrder([reusedAsset, staleAsset, reusedAsset, buildLargeAsset()]);

  expect(await getLocalUri(session, staleAsset)).toBeNull();
  expect(await getLocalUri(session, reusedAsset)).not.toBeNull();
});

test('never evicts a file that was added on this phone', async () => {
  const recording = buildLargeAsset();
  await session.dependencies.localFiles.moveFile(
    writeTemporaryFile(new Uint8Array(1)),
    getMediaFileName(session, recording)
  );

  await accessInOrder([
    recording,
    buildLargeAsset(),
    buildLargeAsset(),
    buildLargeAsset(),
  ]);

  expect(await getLocalUri(session, recording)).not.toBeNull();
});
