import {
  applyEditBatch,
  buildLyricDocuments,
  buildLyricSections,
  isActive,
  type EditBatchOutcome,
  type EditBatchResult,
  type Line,
  type LineRevision,
  type LyricSection,
  type Section,
  type LyricDocuments,
} from '@couplet/domain';

import type { SentBatch } from '../../stores/outbox';

export interface Commit extends EditBatchOutcome {
  uid: string;
  batch: SentBatch;
}

/** The domain's edit logic over documents in memory, with a receipt for each batch. */
export class FakeServer {
  readonly lineById: Map<string, Line>;
  readonly sectionById: Map<string, Section>;
  readonly revisions: LineRevision[] = [];
  requestCount = 0;
  /** Runs before the commit's writes are stored. */
  inspectCommit: (commit: Commit) => void = () => {};
  private readonly resultByBatchId = new Map<string, EditBatchResult>();
  private now = 1;

  constructor(lyricSections: LyricSection[]) {
    const { sections, lines } = buildLyricDocuments(lyricSections, this.now);
    this.sectionById = new Map(sections.map((section) => [section.id, section]));
    this.lineById = new Map(lines.map((line) => [line.id, line]));
  }

  readDocuments(): LyricDocuments {
    return {
      sections: [...this.sectionById.values()],
      lines: [...this.lineById.values()],
    };
  }

  readSections(): LyricSection[] {
    const { sections, lines } = this.readDocuments();
    return buildLyricSections(sections, lines);
  }

  readTexts(): string[][] {
    return this.readSections().map(({ lines }) => lines.map(({ text }) => text));
  }

  handleRequest(uid: string, batch: SentBatch): EditBatchResult {
    this.requestCount += 1;
    const result =
      this.resultByBatchId.get(batch.batchId) ?? this.commitBatch(uid, batch);
    this.resultByBatchId.set(batch.batchId, result);
    return result;
  }

  private commitBatch(uid: string, batch: SentBatch): EditBatchResult {
    const { sections, lines } = this.readDocuments();
    this.now += 1_000;
    const { result, writes } = applyEditBatch(
      {
        sections,
        lines,
        activeLineCount: lines.filter(isActive).length,
        activeSectionCount: sections.filter(isActive).length,
      },
      batch.groups,
      { callerId: uid, now: this.now, revisions: this.revisions }
    );
    this.inspectCommit({ uid, batch, result, writes });
    writes.sections.forEach((section) => this.sectionById.set(section.id, section));
    writes.lines.forEach((line) => this.lineById.set(line.id, line));
    this.revisions.push(...writes.revisions);
    return result;
  }
}
