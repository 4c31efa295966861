import { buildMediaAsset } from '@couplet/domain';

import type { Session } from '@/lib/session';

import { buildMediaFile } from '../../../../tests/support/buildMediaFile';
import { createMediaSession } from '../../../../tests/support/createMediaSession';
import { writeTemporaryFile } from '../../../../tests/support/createMemoryFiles';
import {
  audioDevice,
  setAudioModeAsync,
} from '../../../../tests/support/jest/expoAudioMock';
import { getPlayer } from '../services/MediaPlayer';

function buildCowriterAsset() {
  return buildMediaAsset(buildMediaFile(), {
    ownerId: 'cowriter',
    projectId: 'project-1',
    createdAt: 0,
  });
}

async function playUploadedAsset(session: Session = createMediaSession()) {
  const asset = buildCowriterAsset();
  await session.dependencies.mediaStore.put(writeTemporaryFile(new Uint8Array(8)), {
    ...asset,
    onProgress: jest.fn(),
  });
  const player = getPlayer(session);
  await player.play(asset);
  const getPlayback = () => player.store.getState()[asset.id];
  return {
    session,
    asset,
    player,
    getPlayback,
    nativePlayer: audioDevice.players.at(-1)!,
  };
}

test('plays one sound at a time', async () => {
  const first = await playUploadedAsset();

  await playUploadedAsset(first.session);

  expect(audioDevice.players.map(({ playing }) => playing)).toEqual([false, true]);
  expect(first.getPlayback()?.status).toBe('paused');
});

test('plays with the silent switch on, through the loudspeaker', async () => {
  await playUploadedAsset();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false })
  );
});

test('plays a downloaded file after a restart without the store', async () => {
  const { session, asset } = await playUploadedAsset();
  const offlineSession = createMediaSession(session.uid);
  jest
    .spyOn(offlineSession.dependencies.mediaStore, 'getUrl')
    .mockRejectedValue(new Error('offline'));

  await getPlayer(offlineSession).play(asset);

  expect(getPlayer(offlineSession).store.getState()[asset.id]?.status).toBe('playing');
});

test('stays paused when the store lacks the file', async () => {
  const player = getPlayer(createMediaSession());
  const asset = buildCowriterAsset();

  await player.play(asset);

  expect(player.store.getState()[asset.id]?.status).toBe('paused');
});

test('returns to the loop’s start at its end', async () => {
  const { asset, player, nativePlayer } = await playUploadedAsset();
  nativePlayer.emitStatus({ currentTime: 4 });
  player.advanceLoop(asset.id);
  nativePlayer.emitStatus({ currentTime: 9 });
  player.advanceLoop(asset.id);
  await new Promise(setImmediate);

  nativePlayer.emitStatus({ currentTime: 9.1 });

  expect(nativePlayer.currentTime).toBe(4);
});

test('plays on from the loop’s start when the file ends inside the loop', async () => {
  const { asset, player, nativePlayer } = await playUploadedAsset();
  nativePlayer.emitStatus({ currentTime: 4 });
  player.advanceLoop(asset.id);
  nativePlayer.emitStatus({ currentTime: 30 });
  player.advanceLoop(asset.id);
  await new Promise(setImmediate);

  nativePlayer.pause();
  nativePlayer.emitStatus({ currentTime: 30, didJustFinish: true });
  await new Promise(setImmediate);

  expect(nativePlayer).toMatchObject({ playing: true, currentTime: 4 });
});

test('resumes a track where another sound interrupted it', async () => {
  const { session, asset, player, nativePlayer } = await playUploadedAsset();
  nativePlayer.emitStatus({ currentTime: 12 });
  await playUploadedAsset(session);

  await player.play(asset);

  expect(audioDevice.players.at(-1)).toMatchObject({ playing: true, currentTime: 12 });
});

test('rewinds when the track finishes', async () => {
  const { nativePlayer, getPlayback } = await playUploadedAsset();

  nativePlayer.emitStatus({ currentTime: 30, didJustFinish: true });

  expect(getPlayback()).toMatchObject({ status: 'paused', positionSeconds: 0 });
});

test('reports a file that the phone cannot decode', async () => {
  const { nativePlayer, getPlayback } = await playUploadedAsset();

  nativePlayer.emitStatus({ error: 'unsupported format' });

  expect(getPlayback()?.status).toBe('unplayable');
});
