import type { EditBatchResult } from '@couplet/domain';

import type { RefusalReason, RequestFailure } from '@/lib/firebase';
import { MutationQueue, type MutationDefinition } from '@/lib/sync';

import {
  createFakeStorage,
  type FakeStorage,
} from '../../../../../tests/support/createFakeStorage';
import { Lyrics, type PendingLyrics } from '../../stores/Lyrics';
import { selectLyricSections } from '../../stores/lyricsView';
import type { SentBatch } from '../../stores/outbox';
import type { FakeServer } from './FakeServer';

const PROJECT_ID = 'project';
/** More turns than the queue needs to go from one response to its next request. */
const MICROTASK_TURN_COUNT = 8;

interface OpenRequest {
  batch: SentBatch;
  resolve: (result: EditBatchResult) => void;
  reject: (failure: RequestFailure) => void;
}

/** Yields without letting a timer fire, so that only the test decides what happens when. */
async function drainMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) {
    await Promise.resolve();
  }
}

/** The real queue and store, with a network that moves only when told to. Starts offline. */
export class FakePhone {
  readonly uid: string;
  storage!: FakeStorage;
  queue!: MutationQueue<null>;
  lyrics!: Lyrics;
  openRequest: OpenRequest | null = null;
  private readonly server: FakeServer;
  private readonly jsonByKey = new Map<string, string>();
  private idCount = 0;

  constructor(uid: string, server: FakeServer) {
    this.uid = uid;
    this.server = server;
    this.start();
    this.receiveSnapshot();
  }

  /** Keeps nothing but the storage. */
  restart(): void {
    this.queue.pause();
    this.openRequest = null;
    this.start();
  }

  receiveSnapshot(): void {
    this.lyrics.receiveDocuments(this.server.readDocuments());
  }

  /** The server commits the open request. Its response is still on the way. */
  deliverRequest(): EditBatchResult | null {
    return (
      this.openRequest && this.server.handleRequest(this.uid, this.openRequest.batch)
    );
  }

  async deliverResponse(): Promise<void> {
    const result = this.deliverRequest();
    await this.closeRequest((request) => result && request.resolve(result));
  }

  dropConnection(): Promise<void> {
    this.queue.pause();
    return this.closeRequest((request) => request.reject({ kind: 'unreachable' }));
  }

  refuseRequest(reason: RefusalReason): Promise<void> {
    return this.closeRequest((request) => request.reject({ kind: 'refused', reason }));
  }

  /** Goes online until nothing is pending, and offline again. */
  async sync(): Promise<void> {
    this.queue.resume();
    await drainMicrotasks();
    while (this.openRequest) {
      await this.deliverResponse();
      this.queue.resume();
    }
    this.queue.pause();
    this.receiveSnapshot();
  }

  readTexts(): string[][] {
    return selectLyricSections(this.lyrics.view.getState()).map(({ lines }) =>
      lines.map(({ text }) => text)
    );
  }

  listConflicts() {
    return this.lyrics.view.getState().conflicts;
  }

  private async closeRequest(close: (request: OpenRequest) => void): Promise<void> {
    const request = this.openRequest;
    this.openRequest = null;
    if (request) {
      close(request);
    }
    await drainMicrotasks();
  }

  private start(): void {
    const storage = createFakeStorage(this.jsonByKey);
    const sendRequest = (batch: SentBatch) =>
      new Promise<EditBatchResult>((resolve, reject) => {
        // A process that has lost a write is dead, and sends nothing more.
        if (!storage.hasLostWrite) {
          this.openRequest = { batch, resolve, reject };
        }
      });
    const mutation: MutationDefinition<null, PendingLyrics> = {
      type: 'lyricEdits',
      getOrderingKey: ({ projectId }) => projectId,
      send: () => lyrics.sendBatch(sendRequest),
      handleRefusal: (_context, _payload, reason) => lyrics.handleRefusal(reason),
    };
    const queue = new MutationQueue<null>({
      storage,
      definitions: [mutation],
      getContext: () => null,
      classifyError: (error) => {
        if (error instanceof Error) {
          throw error;
        }
        return error as RequestFailure;
      },
    });
    const lyrics: Lyrics = new Lyrics({
      projectId: PROJECT_ID,
      uid: this.uid,
      storage,
      generateId: () => `${this.uid}-${(this.idCount += 1)}`,
      scheduleSend: (pending, delayMs) => queue.upsert(mutation, pending, delayMs),
      sendNow: () => queue.sendNow(PROJECT_ID),
    });
    Object.assign(this, { storage, queue, lyrics });
  }
}
