import type { MediaAsset } from '@couplet/domain';
import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TransferOptions } from '@/lib/media';
import { readValues, type JsonStorage } from '@/lib/storage';

const KEY_PREFIX = 'media/uploads/';
/** More than one, so that a photo does not wait behind a long track. */
const MAX_CONCURRENT_UPLOADS = 2;

/** A finished upload leaves the queue, so there is no `done` state. */
export type UploadStatus =
  | { state: 'local' }
  | { state: 'uploading'; progress: number }
  | { state: 'failed'; error: unknown };

export interface Upload {
  asset: MediaAsset;
  status: UploadStatus;
}

type UploadFunction = (
  asset: MediaAsset,
  options: Required<TransferOptions>
) => Promise<void>;

/** Keeps each upload in storage until it succeeds or is cancelled. Starts paused. */
export class UploadQueue {
  /** By asset id. */
  readonly store: StoreApi<Record<string, Upload>>;
  private readonly controllerByAssetId = new Map<string, AbortController>();
  private isPaused = true;

  constructor(
    private readonly storage: JsonStorage,
    private readonly uploadAsset: UploadFunction
  ) {
    this.store = createStore(() => ({}));
    for (const asset of readValues<MediaAsset>(storage, KEY_PREFIX)) {
      this.setStatus(asset, { state: 'local' });
    }
  }

  enqueue(asset: MediaAsset): void {
    if (!this.store.getState()[asset.id]) {
      this.storage.write(KEY_PREFIX + asset.id, asset);
      this.setStatus(asset, { state: 'local' });
      this.startUploads();
    }
  }

  retry(assetId: string): void {
    const upload = this.store.getState()[assetId];
    if (upload?.status.state === 'failed') {
      this.setStatus(upload.asset, { state: 'local' });
      this.startUploads();
    }
  }

  cancel(assetId: string): void {
    this.controllerByAssetId.get(assetId)?.abort();
    this.remove(assetId);
  }

  /** Starts waiting uploads and retries failed ones. */
  resume(): void {
    this.isPaused = false;
    Object.keys(this.store.getState()).forEach((assetId) => this.retry(assetId));
    this.startUploads();
  }

  /** Starts no further upload. A running one that fails meanwhile waits as `local`. */
  pause(): void {
    this.isPaused = true;
  }

  /** Pauses and aborts running uploads. They stay in storage for the account's next session. */
  shutDown(): void {
    this.pause();
    this.controllerByAssetId.forEach((controller) => controller.abort());
  }

  private startUploads(): void {
    if (this.isPaused) {
      return;
    }
    Object.values(this.store.getState())
      .filter(({ status }) => status.state === 'local')
      .slice(0, MAX_CONCURRENT_UPLOADS - this.controllerByAssetId.size)
      .forEach(({ asset }) => void this.runUpload(asset));
  }

  private async runUpload(asset: MediaAsset): Promise<void> {
    const controller = new AbortController();
    this.controllerByAssetId.set(asset.id, controller);
    const onProgress = (progress: number): void => {
      if (this.store.getState()[asset.id]?.status.state === 'uploading') {
        this.setStatus(asset, { state: 'uploading', progress });
      }
    };

    this.setStatus(asset, { state: 'uploading', progress: 0 });
    try {
      await this.uploadAsset(asset, { onProgress, signal: controller.signal });
      this.remove(asset.id);
    } catch (error) {
      const isCancelled = !this.store.getState()[asset.id];
      if (!isCancelled) {
        this.setStatus(
          asset,
          this.isPaused ? { state: 'local' } : { state: 'failed', error }
        );
      }
    }
    this.controllerByAssetId.delete(asset.id);
    this.startUploads();
  }

  private setStatus(asset: MediaAsset, status: UploadStatus): void {
    this.store.setState({ [asset.id]: { asset, status } });
  }

  private remove(assetId: string): void {
    this.storage.remove(KEY_PREFIX + assetId);
    this.store.setState((uploads) => omit(uploads, [assetId]), true);
  }
}
