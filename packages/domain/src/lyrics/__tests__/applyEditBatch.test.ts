import {
  applyEditBatch,
  REVISION_PAUSE_MS,
  type EditGroup,
  type Line,
  type LineEdit,
  type StoredLyrics,
} from '..';
import { LIMITS } from '../../core';

const NOW = 100_000;
const PLACEMENT = { sectionId: 'verse', position: 'a5' };

function buildLine(fields: Partial<Line> = {}): Line {
  const authorId = fields.authorId ?? 'ana';
  return {
    id: 'line',
    ...PLACEMENT,
    text: 'cold canal',
    authorId,
    lastEditorId: authorId,
    contributorIds: [authorId],
    rev: 3,
    updatedAt: NOW - 1,
    deletedAt: null,
    ...fields,
  };
}

function buildEdit(
  text: string,
  { id = 'line', baseRev = 3, isDeleted = false } = {}
): LineEdit {
  return { type: 'line', id, content: { text, isDeleted, baseRev } };
}

function buildInsert(text: string, fields: Partial<LineEdit> = {}): LineEdit {
  return {
    ...buildEdit(text, { id: 'new', baseRev: 0 }),
    placement: PLACEMENT,
    ...fields,
  };
}

/** The caller is `ben`. */
function applyGroups(groups: EditGroup[], stored: Partial<StoredLyrics> = {}) {
  const { result, writes } = applyEditBatch(
    {
      lines: [buildLine()],
      sections: [{ id: 'verse', kind: 'verse', position: 'a0', rev: 1, deletedAt: null }],
      activeLineCount: 1,
      activeSectionCount: 1,
      ...stored,
    },
    groups,
    { callerId: 'ben', now: NOW }
  );
  return { rejections: result.rejections, ...writes };
}

describe('rev check', () => {
  test.each([2, 4])('rejects baseRev %i against the stored rev 3', (baseRev) => {
    expect(applyGroups([[buildEdit('warm', { baseRev })]])).toMatchObject({
      rejections: ['staleRev'],
      lines: [],
    });
  });

  test('accepts the stored text from an older rev and writes nothing', () => {
    expect(applyGroups([[buildEdit('cold canal', { baseRev: 1 })]])).toMatchObject({
      rejections: [null],
      lines: [],
    });
  });

  test('accepts consecutive edits that began at the same rev', () => {
    const { lines } = applyGroups([[buildEdit('warm')], [buildEdit('warmer')]]);

    expect(lines).toMatchObject([{ text: 'warmer', rev: 5 }]);
  });

  test('moves a line without raising its rev', () => {
    const placement = { sectionId: 'verse', position: 'a9' };

    const { lines } = applyGroups([[{ type: 'line', id: 'line', placement }]]);

    expect(lines).toMatchObject([{ position: 'a9', rev: 3, lastEditorId: 'ana' }]);
  });

  test('rejects both edits of a split when one is stale', () => {
    expect(
      applyGroups([[buildEdit('cold', { baseRev: 2 }), buildInsert(' canal')]])
    ).toMatchObject({ rejections: ['staleRev'], lines: [] });
  });

  test('rejects a later edit of a line whose split was rejected', () => {
    const { rejections } = applyGroups(
      [[buildEdit('cold'), buildInsert(' canal')], [buildEdit('colder')]],
      { activeLineCount: LIMITS.lineCount }
    );

    expect(rejections).toEqual(['lineCount', 'dependency']);
  });
});

describe('credit', () => {
  test('an edit keeps the author and adds the editor', () => {
    expect(applyGroups([[buildEdit('warm')]]).lines).toMatchObject([
      { authorId: 'ana', lastEditorId: 'ben', contributorIds: ['ana', 'ben'] },
    ]);
  });

  test('a line that never held text goes to whoever types first', () => {
    const lines = [buildLine({ text: '', contributorIds: [] })];

    expect(applyGroups([[buildEdit('warm')]], { lines }).lines).toMatchObject([
      { authorId: 'ben', contributorIds: ['ben'] },
    ]);
  });

  test('a line that was emptied keeps its author', () => {
    const lines = [buildLine({ text: '' })];

    expect(applyGroups([[buildEdit('warm')]], { lines }).lines[0]?.authorId).toBe('ana');
  });

  test('a split gives its caller no credit', () => {
    const credit = { authorId: 'ana', lastEditorId: 'ana', contributorIds: ['ana'] };

    const { lines } = applyGroups([
      [buildEdit('cold'), buildInsert(' canal', { sourceLineId: 'line' })],
    ]);

    expect(lines).toMatchObject([credit, credit]);
  });

  test('a merge keeps both writers', () => {
    const merged = buildEdit(' water', { id: 'next', isDeleted: true });

    const { lines } = applyGroups(
      [[buildEdit('cold canal water'), { ...merged, mergedIntoLineId: 'line' }]],
      { lines: [buildLine(), buildLine({ id: 'next', text: ' water', authorId: 'cy' })] }
    );

    expect(lines[0]).toMatchObject({ authorId: 'ana', contributorIds: ['ana', 'cy'] });
  });

  test("other text under a sourceLineId shows the caller's part", () => {
    const { lines } = applyGroups([[buildInsert('other', { sourceLineId: 'line' })]]);

    expect(lines).toMatchObject([
      { lastEditorId: 'ben', contributorIds: ['ana', 'ben'] },
    ]);
  });
});

describe('sections', () => {
  test('a section with an active line is not deleted', () => {
    const { sections } = applyGroups([
      [{ type: 'section', id: 'verse', isDeleted: true }],
    ]);

    expect(sections).toEqual([]);
  });

  test('rejects a line for a section that does not exist', () => {
    expect(applyGroups([[buildInsert('warm')]], { sections: [] }).rejections).toEqual([
      'sectionDeleted',
    ]);
  });

  test('rejects a section past the limit', () => {
    const { rejections } = applyGroups(
      [[{ type: 'section', id: 'new', kind: 'outro', position: 'a1', isDeleted: false }]],
      { activeSectionCount: LIMITS.sectionCount }
    );

    expect(rejections).toEqual(['sectionCount']);
  });
});

describe('revisions', () => {
  test("keeps another writer's text when it is replaced", () => {
    expect(applyGroups([[buildEdit('warm')]]).revisions).toMatchObject([
      { lineId: 'line', text: 'cold canal', editorId: 'ana', origin: 'replaced' },
    ]);
  });

  test('keeps nothing while one writer goes on typing', () => {
    const lines = [buildLine({ authorId: 'ben' })];

    expect(applyGroups([[buildEdit('warm')]], { lines }).revisions).toEqual([]);
  });

  test("keeps a writer's own text after a pause", () => {
    const lines = [buildLine({ authorId: 'ben', updatedAt: NOW - REVISION_PAUSE_MS })];

    expect(applyGroups([[buildEdit('warm')]], { lines }).revisions).toHaveLength(1);
  });
});
