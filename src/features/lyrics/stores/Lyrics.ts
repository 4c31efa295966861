import {
  LyricsWorkingCopy,
  type EditBatchResult,
  type EditContext,
  type EditGroup,
  type LyricsReader,
  type Section,
  type LyricDocuments,
} from '@couplet/domain';
import { uniq } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RefusalReason } from '@/lib/firebase';
import type { JsonStorage } from '@/lib/storage';

import type { VisibleLine } from '../types';
import { removeSettledConflicts } from './conflicts';
import { buildView, selectLine, selectSection, type LyricsView } from './lyricsView';
import {
  acknowledgeBatch,
  EMPTY_OUTBOX,
  listAllGroups,
  listKeptSectionIds,
  listPendingGroups,
  refuseBatch,
  startBatch,
  summarizeGroups,
  type Outbox,
  type SentBatch,
} from './outbox';
import { createStoredCopy, mergeDocuments, type StoredCopy } from './storedCopy';

const DOCUMENTS_KEY_PREFIX = 'lyrics/documents/';
const OUTBOX_KEY_PREFIX = 'lyrics/outbox/';

/** Keystrokes within this time share one request. Presence shows them to co-writers meanwhile. */
export const SEND_DELAY_MS = 700;

/** What the mutation queue holds for a song with pending edits. The edits are in the outbox. */
export interface PendingLyrics {
  projectId: string;
  changeCount: number;
  text: string;
}

export interface LyricsOptions {
  projectId: string;
  uid: string;
  storage: JsonStorage;
  generateId: () => string;
  /** Makes the mutation queue call `sendBatch`, after `delayMs` at the latest. */
  scheduleSend: (pending: PendingLyrics, delayMs: number) => void;
  sendNow: () => void;
}

/** A group that a command applied, with the group that reverts it. */
export interface UndoableGroup {
  applied: EditGroup;
  inverse: EditGroup;
}

export interface UndoStep {
  groups: UndoableGroup[];
  /** Set for typing: the time of the step's latest keystroke. */
  typedAt?: number;
}

export interface UndoHistory {
  undoSteps: UndoStep[];
  redoSteps: UndoStep[];
}

function listProjectIds(storage: JsonStorage, prefix: string): string[] {
  return storage.listKeys(prefix).map((key) => key.slice(prefix.length));
}

export function listUnsyncedProjectIds(storage: JsonStorage): string[] {
  return listProjectIds(storage, OUTBOX_KEY_PREFIX);
}

export function listCachedProjectIds(storage: JsonStorage): string[] {
  return uniq([
    ...listProjectIds(storage, DOCUMENTS_KEY_PREFIX),
    ...listUnsyncedProjectIds(storage),
  ]);
}

/** One song on this phone: its stored copy and its outbox. It makes no request itself. */
export class Lyrics implements LyricsReader {
  readonly projectId: string;
  readonly view: StoreApi<LyricsView>;
  readonly history = createStore<UndoHistory>(() => ({ undoSteps: [], redoSteps: [] }));
  /** Deleted sections that the server kept. The editor reports them, and then empties it. */
  readonly keptSectionIds = createStore<string[]>(() => []);
  readonly generateId: () => string;
  readonly sendNow: () => void;
  private readonly options: LyricsOptions;
  private readonly editContext: EditContext;

  constructor(options: LyricsOptions) {
    const { projectId, storage, uid } = options;
    const documents = storage.read<LyricDocuments>(DOCUMENTS_KEY_PREFIX + projectId);
    const stored = createStoredCopy(documents ?? { sections: [], lines: [] });
    const outbox = storage.read<Outbox>(OUTBOX_KEY_PREFIX + projectId) ?? EMPTY_OUTBOX;
    this.options = options;
    this.projectId = projectId;
    this.generateId = options.generateId;
    this.sendNow = options.sendNow;
    // One fixed time keeps an unsynced line equal from one view to the next.
    this.editContext = { callerId: uid, now: Date.now() };
    this.view = createStore(() => buildView({ stored, outbox }, this.editContext));
  }

  getLine(id: string): VisibleLine | undefined {
    return selectLine(this.view.getState(), id);
  }

  getSection(id: string): Section | undefined {
    return selectSection(this.view.getState(), id);
  }

  /** For trying edits on top of what the writer sees, or of another reader. */
  createWorkingCopy(base: LyricsReader = this): LyricsWorkingCopy {
    return new LyricsWorkingCopy(base, this.editContext);
  }

  /** Persists a local change of the outbox and schedules its request. */
  updateOutbox(update: (outbox: Outbox) => Outbox): void {
    const { stored, outbox } = this.view.getState();
    const nextOutbox = update(outbox);
    // Scheduled first: a crash in between then leaves no edit that nothing would send.
    this.scheduleSend(nextOutbox, SEND_DELAY_MS);
    this.save(stored, nextOutbox);
  }

  receiveDocuments(documents: LyricDocuments): void {
    const { stored, outbox } = this.view.getState();
    const merged = mergeDocuments(stored, documents);
    if (merged !== stored) {
      this.save(merged, outbox);
    }
  }

  /** Sends the unanswered batch again, or else the next one. Only the queue calls it. */
  async sendBatch(
    request: (batch: SentBatch) => Promise<EditBatchResult>
  ): Promise<void> {
    const before = this.view.getState();
    const outbox = startBatch(before.outbox, this.generateId());
    if (!outbox.batch) {
      return;
    }
    this.save(before.stored, outbox);
    const result = await request(outbox.batch);
    const after = this.view.getState();
    this.finishBatch(
      mergeDocuments(after.stored, result),
      acknowledgeBatch(after.outbox, result)
    );
    const keptSectionIds = listKeptSectionIds(outbox.batch.groups, result);
    if (keptSectionIds.length > 0) {
      this.keptSectionIds.setState((ids) => [...ids, ...keptSectionIds], true);
    }
  }

  handleRefusal(reason: RefusalReason): void {
    const { stored, outbox } = this.view.getState();
    this.finishBatch(stored, refuseBatch(outbox, reason));
  }

  private finishBatch(stored: StoredCopy, outbox: Outbox): void {
    this.save(stored, outbox);
    this.scheduleSend(outbox, 0);
  }

  private scheduleSend(outbox: Outbox, delayMs: number): void {
    const groups = listPendingGroups(outbox);
    if (groups.length > 0) {
      const pending = { projectId: this.projectId, ...summarizeGroups(groups) };
      this.options.scheduleSend(pending, delayMs);
    }
  }

  /** Documents go first: after a crash in between, the batch is sent again and changes nothing. */
  private save(stored: StoredCopy, unsettledOutbox: Outbox): void {
    const { storage } = this.options;
    const previous = this.view.getState();
    const outbox = removeSettledConflicts(unsettledOutbox, stored);
    if (stored !== previous.stored) {
      const { sections, lines } = stored;
      storage.write(DOCUMENTS_KEY_PREFIX + this.projectId, { sections, lines });
    }
    if (listAllGroups(outbox).length === 0) {
      storage.remove(OUTBOX_KEY_PREFIX + this.projectId);
    } else if (outbox !== previous.outbox) {
      storage.write(OUTBOX_KEY_PREFIX + this.projectId, outbox);
    }
    this.view.setState(buildView({ stored, outbox }, this.editContext, previous), true);
  }
}
