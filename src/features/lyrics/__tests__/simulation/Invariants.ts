import assert from 'node:assert/strict';

import { hasContent, isActive, listLineEdits } from '@couplet/domain';

import { selectLine, selectLyricSections } from '../../stores/lyricsView';
import type { FakePhone } from '../support/FakePhone';
import type { Commit, FakeServer } from '../support/FakeServer';

/** Watches screens and commits from outside, and never reads a `baseRev`. */
export class Invariants {
  private readonly server: FakeServer;
  /** Entries are `uid/lineId/rev`. */
  private readonly seenRevs = new Set<string>();
  private readonly committedTexts = new Set<string>();
  /** Keys are `uid/lineId`. */
  private readonly finalTexts = new Map<string, { phone: FakePhone; text: string }>();

  constructor(server: FakeServer) {
    this.server = server;
    server.lineById.forEach(({ text }) => this.committedTexts.add(text));
    server.inspectCommit = (commit) => this.checkCommit(commit);
  }

  markSeen(uid: string, lineId: string, rev: number): void {
    this.seenRevs.add(`${uid}/${lineId}/${rev}`);
  }

  /** The writer sees the stored text of every line that their own text does not cover. */
  markScreenSeen({ uid, lyrics }: FakePhone): void {
    for (const { id, rev } of lyrics.view.getState().stored.lines) {
      if (!lyrics.getLine(id)?.hasLocalText) {
        this.markSeen(uid, id, rev);
      }
    }
  }

  /** Runs a command and notes the text that it left in each line. */
  trackCommand(phone: FakePhone, runCommand: () => void): void {
    const { lyrics, storage, uid } = phone;
    const viewBefore = lyrics.view.getState();
    const historyBefore = lyrics.history.getState();
    runCommand();
    const { localLineById } = lyrics.view.getState();
    // Resolving a conflict takes no undo step, and the text that it drops must be stored.
    const isEdit = lyrics.history.getState() !== historyBefore;
    const lineIds = [
      ...localLineById.keys(),
      ...(isEdit ? viewBefore.localLineById.keys() : []),
    ];

    for (const id of lineIds) {
      const [before, line] = [selectLine(viewBefore, id), lyrics.getLine(id)];
      if (before?.text === line?.text && isActive(before) === isActive(line)) {
        continue;
      }
      if (line && !before && !isEdit) {
        this.forgetText(phone, line.text);
      }
      if (
        line?.hasLocalText &&
        isActive(line) &&
        line.text.trim() &&
        !storage.hasLostWrite
      ) {
        this.finalTexts.set(`${uid}/${id}`, { phone, text: line.text });
      } else {
        this.finalTexts.delete(`${uid}/${id}`);
      }
    }
  }

  assertNoTextLost(): void {
    for (const [key, { phone, text }] of this.finalTexts) {
      const isInConflict = phone
        .listConflicts()
        .some(({ localText }) => localText.split('\n').includes(text));
      assert.ok(this.committedTexts.has(text) || isInConflict, `${key} lost "${text}"`);
    }
  }

  assertReplicasMatch(phones: FakePhone[]): void {
    const expectedSections = this.server.readSections();
    for (const { uid, lyrics, queue } of phones) {
      const view = lyrics.view.getState();
      assert.deepEqual(
        { batch: view.outbox.batch, entries: view.outbox.entries },
        { batch: null, entries: [] },
        `${uid} has unsent edits`
      );
      assert.deepEqual(queue.store.getState().pendingMutations, []);
      assert.deepEqual(selectLyricSections(view), expectedSections);
      assert.deepEqual(
        view.outline.map(({ lineIds }) => lineIds),
        expectedSections.map(({ lines }) => lines.map(({ id }) => id))
      );
    }
    for (const line of [...this.server.lineById.values()].filter(isActive)) {
      const section = this.server.sectionById.get(line.sectionId);
      assert.ok(isActive(section), `line ${line.id} is active in a deleted section`);
    }
  }

  /** Keeping both copies moves the text to a new line, where its writer may change it again. */
  private forgetText(phone: FakePhone, text: string): void {
    for (const [key, finalText] of this.finalTexts) {
      if (finalText.phone === phone && finalText.text === text) {
        this.finalTexts.delete(key);
      }
    }
  }

  private checkCommit({ uid, batch, writes }: Commit): void {
    // A writer who sends the stored text has seen that text.
    for (const { id, content } of listLineEdits(batch.groups.flat())) {
      const stored = this.server.lineById.get(id);
      if (stored && content && hasContent(stored, content)) {
        this.markSeen(uid, id, stored.rev);
      }
    }
    for (const line of writes.lines) {
      const stored = this.server.lineById.get(line.id);
      if (stored && stored.rev !== line.rev) {
        assert.ok(
          this.seenRevs.has(`${uid}/${line.id}/${stored.rev}`),
          `${uid} overwrote rev ${stored.rev} of line ${line.id} without seeing it`
        );
      }
      if (stored?.contributorIds.length) {
        assert.equal(
          line.authorId,
          stored.authorId,
          `line ${line.id} changed its author`
        );
      }
      if (stored?.rev !== line.rev) {
        this.markSeen(uid, line.id, line.rev);
      }
    }
    [...writes.lines, ...writes.revisions].forEach(({ text }) =>
      this.committedTexts.add(text)
    );
  }
}
