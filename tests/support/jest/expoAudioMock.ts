import { randomUUID } from 'node:crypto';

import type { AudioStatus } from 'expo-audio';
import { useState } from 'react';

import { bytesByUri, getDocumentUri } from '../createMemoryFiles';

/** What the mocked phone does. Tests change it; it is reset before each test. */
export const audioDevice = {
  isPermissionGranted: true,
  recordedByteCount: 4096,
  /** The duration of every file. `null` makes every file undecodable. */
  durationSeconds: 30 as number | null,
  players: [] as MockAudioPlayer[],
};

export function resetAudioDevice(): void {
  Object.assign(audioDevice, {
    isPermissionGranted: true,
    recordedByteCount: 4096,
    durationSeconds: 30,
    players: [],
  });
}

export class MockAudioRecorder {
  uri: string | null = null;
  private startTime: number | null = null;
  private earlierMillis = 0;

  async prepareToRecordAsync(): Promise<void> {
    this.uri = getDocumentUri(`ExpoAudio/recording-${randomUUID()}.m4a`);
  }

  record(): void {
    this.startTime = Date.now();
    bytesByUri.set(this.uri ?? '', new Uint8Array(audioDevice.recordedByteCount));
  }

  /** Also what iOS does on an interruption, with no event. */
  pause(): void {
    this.earlierMillis = this.getStatus().durationMillis;
    this.startTime = null;
  }

  async stop(): Promise<void> {
    this.earlierMillis = 0;
    this.startTime = null;
  }

  getStatus() {
    const currentMillis = this.startTime === null ? 0 : Date.now() - this.startTime;
    return {
      isRecording: this.startTime !== null,
      durationMillis: this.earlierMillis + currentMillis,
      metering: -12,
    };
  }
}

class MockAudioPlayer {
  playing = false;
  currentTime = 0;
  duration = 0;
  playbackRate = 1;
  private listeners: ((status: Partial<AudioStatus>) => void)[] = [];

  constructor(readonly uri: string) {
    void Promise.resolve().then(() => {
      this.duration = audioDevice.durationSeconds ?? 0;
      this.emitStatus({
        error: audioDevice.durationSeconds === null ? 'undecodable' : null,
      });
    });
  }

  /** Tests call it to advance or finish playback. */
  emitStatus(status: Partial<AudioStatus>): void {
    this.currentTime = status.currentTime ?? this.currentTime;
    const { playing, currentTime, duration } = this;
    this.listeners.forEach((listener) =>
      listener({ isLoaded: true, playing, currentTime, duration, ...status })
    );
  }

  addListener(
    _eventName: string,
    listener: (status: Partial<AudioStatus>) => void
  ): void {
    this.listeners.push(listener);
  }

  play(): void {
    this.playing = true;
  }

  pause(): void {
    this.playing = false;
  }

  async seekTo(seconds: number): Promise<void> {
    this.currentTime = seconds;
  }

  setPlaybackRate(rate: number): void {
    this.playbackRate = rate;
  }

  remove(): void {
    this.playing = false;
  }

  release(): void {
    this.listeners = [];
  }
}

export const RecordingPresets = { HIGH_QUALITY: {} };

export const setAudioModeAsync = jest.fn(async () => undefined);

export async function getRecordingPermissionsAsync(): Promise<{ granted: boolean }> {
  return { granted: audioDevice.isPermissionGranted };
}

export const requestRecordingPermissionsAsync = jest.fn(getRecordingPermissionsAsync);

export function useAudioRecorder(): MockAudioRecorder {
  return useState(() => new MockAudioRecorder())[0];
}

export function createAudioPlayer(uri: string): MockAudioPlayer {
  const player = new MockAudioPlayer(uri);
  audioDevice.players.push(player);
  return player;
}
