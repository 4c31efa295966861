import type { MediaAsset } from '@couplet/domain';
import { clamp } from 'es-toolkit';
import type { AudioPlayer, AudioStatus } from 'expo-audio';
import { createStore } from 'zustand/vanilla';

import { defineSessionValue, type Session } from '@/lib/session';

import { ensureLocalCopy } from './localMedia';
import { advanceLoop, type Loop } from './loops';
import { createPlayer, disposePlayer, setAudioMode } from './nativeAudio';

export interface Playback {
  status: 'paused' | 'loading' | 'playing' | 'unplayable';
  positionSeconds: number;
  rate: number;
  loop: Loop;
}

export const INITIAL_PLAYBACK: Playback = {
  status: 'paused',
  positionSeconds: 0,
  rate: 1,
  loop: { status: 'off' },
};

interface LoadedTrack {
  assetId: string;
  player: AudioPlayer;
  /** Status updates report the old position until a seek completes. */
  pendingSeekCount: number;
}

/** Plays one asset at a time. Each asset keeps its own position, rate and loop. */
class MediaPlayer {
  /** By asset id. */
  readonly store = createStore<Record<string, Playback>>(() => ({}));
  private track: LoadedTrack | null = null;

  constructor(private readonly session: Session) {}

  /** Downloads the file first when the phone lacks it. */
  async play(asset: MediaAsset): Promise<void> {
    this.pause();
    this.update(asset.id, { status: 'loading' });
    const isStillRequested = (): boolean =>
      this.getPlayback(asset.id).status === 'loading';
    try {
      const localCopy = await ensureLocalCopy(this.session, asset);
      if (localCopy.status === 'ready' && isStillRequested()) {
        await setAudioMode('playback');
      }
      if (localCopy.status === 'ready' && isStillRequested()) {
        this.startTrack(asset.id, localCopy.uri);
      } else if (isStillRequested()) {
        this.update(asset.id, { status: 'paused' });
      }
    } catch (error) {
      console.warn(`playback of asset ${asset.id} failed`, error);
      this.update(asset.id, { status: 'unplayable' });
    }
  }

  /** Pauses whatever is playing or loading. */
  pause(): void {
    this.track?.player.pause();
    for (const [assetId, { status }] of Object.entries(this.store.getState())) {
      if (status === 'playing' || status === 'loading') {
        this.update(assetId, { status: 'paused' });
      }
    }
  }

  /** Also releases the native player, which the system would otherwise resume by itself. */
  stop(): void {
    this.pause();
    this.unload();
  }

  toggle(asset: MediaAsset): void {
    const { status } = this.getPlayback(asset.id);
    if (status === 'playing' || status === 'loading') {
      this.pause();
    } else {
      void this.play(asset);
    }
  }

  /** Seeking past the end of a loop turns the loop off. */
  seek(asset: MediaAsset, seconds: number): void {
    const positionSeconds = clamp(seconds, 0, asset.durationSeconds ?? 0);
    const { loop } = this.getPlayback(asset.id);
    if (loop.status === 'on' && positionSeconds > loop.endSeconds) {
      this.update(asset.id, { loop: { status: 'off' } });
    }
    void this.moveTo(asset.id, positionSeconds);
  }

  skip(asset: MediaAsset, offsetSeconds: number): void {
    this.seek(asset, this.getPlayback(asset.id).positionSeconds + offsetSeconds);
  }

  setRate(assetId: string, rate: number): void {
    this.update(assetId, { rate });
    if (this.track?.assetId === assetId) {
      this.track.player.setPlaybackRate(rate, 'high');
    }
  }

  advanceLoop(assetId: string): void {
    const playback = this.getPlayback(assetId);
    const loop = advanceLoop(playback.loop, playback.positionSeconds);
    this.update(assetId, { loop });
    if (loop.status === 'on') {
      void this.moveTo(assetId, loop.startSeconds);
    }
  }

  /** Releases the native player if it holds `assetId`, or whatever it holds by default. */
  unload(assetId = this.track?.assetId): void {
    if (this.track && this.track.assetId === assetId) {
      const { player } = this.track;
      this.track = null;
      disposePlayer(player);
      this.update(assetId, { status: 'paused' });
    }
  }

  private startTrack(assetId: string, uri: string): void {
    const { positionSeconds, rate } = this.getPlayback(assetId);
    if (this.track?.assetId !== assetId) {
      this.unload();
      const player = createPlayer(uri);
      const track = { assetId, player, pendingSeekCount: 0 };
      player.addListener('playbackStatusUpdate', (status) =>
        this.handleStatus(track, status)
      );
      this.track = track;
      if (positionSeconds > 0) {
        void this.moveTo(assetId, positionSeconds);
      }
    }
    this.track.player.setPlaybackRate(rate, 'high');
    this.track.player.play();
    this.update(assetId, { status: 'playing' });
  }

  private handleStatus(track: LoadedTrack, status: AudioStatus): void {
    const { assetId, player } = track;
    if (track !== this.track) {
      return;
    }
    if (status.error) {
      this.unload();
      this.update(assetId, { status: 'unplayable' });
      return;
    }
    if (track.pendingSeekCount > 0) {
      return;
    }

    const playback = this.getPlayback(assetId);
    const { loop } = playback;
    if (
      loop.status === 'on' &&
      (status.didJustFinish || status.currentTime >= loop.endSeconds)
    ) {
      void this.restartLoop(track, loop.startSeconds);
    } else if (status.didJustFinish) {
      this.unload();
      this.update(assetId, { positionSeconds: 0 });
    } else if (status.isLoaded && playback.status !== 'loading') {
      // The system also pauses and resumes, as for a call or unplugged headphones.
      const isPlaying =
        player.playing || (status.isBuffering && playback.status === 'playing');
      this.update(assetId, {
        status: isPlaying ? 'playing' : 'paused',
        positionSeconds: status.currentTime,
      });
    }
  }

  /** Plays only after the seek, because iOS cannot start a player that is at the file's end. */
  private async restartLoop(track: LoadedTrack, startSeconds: number): Promise<void> {
    await this.moveTo(track.assetId, startSeconds);
    if (track === this.track && this.getPlayback(track.assetId).status === 'playing') {
      track.player.play();
    }
  }

  private async moveTo(assetId: string, positionSeconds: number): Promise<void> {
    this.update(assetId, { positionSeconds });
    const { track } = this;
    if (track?.assetId === assetId) {
      track.pendingSeekCount += 1;
      try {
        // The default tolerances let iOS pick any nearby position.
        await track.player.seekTo(positionSeconds, 0, 0);
      } finally {
        track.pendingSeekCount -= 1;
      }
    }
  }

  private getPlayback(assetId: string): Playback {
    return this.store.getState()[assetId] ?? INITIAL_PLAYBACK;
  }

  private update(assetId: string, changes: Partial<Playback>): void {
    this.store.setState({ [assetId]: { ...this.getPlayback(assetId), ...changes } });
  }
}

export const getPlayer = defineSessionValue((session) => new MediaPlayer(session));
