import { isDraftVisible, type ReceivedDraft } from '../isDraftVisible';

const draft: ReceivedDraft = {
  id: 'line-1',
  sectionId: 'section-1',
  position: 'a0',
  text: 'Lamps on the pier',
  baseRev: 2,
  writerId: 'writer-a',
  isLatest: true,
};
const storedLine = { text: 'Lamps', rev: 2, lastEditorId: 'writer-a', deletedAt: null };

test('shows the draft of a line that is not stored yet', () => {
  expect(isDraftVisible(draft, undefined)).toBe(true);
});

test('shows a draft that started from the stored rev', () => {
  expect(isDraftVisible(draft, storedLine)).toBe(true);
});

test('hides a draft once its text is stored', () => {
  expect(isDraftVisible(draft, { ...storedLine, text: draft.text, rev: 3 })).toBe(false);
});

test('hides a draft once another writer raised the rev', () => {
  const line = { ...storedLine, rev: 3, lastEditorId: 'writer-b' };

  expect(isDraftVisible(draft, line)).toBe(false);
});

test("shows the latest draft over its writer's unacknowledged commit", () => {
  expect(isDraftVisible(draft, { ...storedLine, rev: 3 })).toBe(true);
});

test("hides a retained draft once its writer's commit arrives", () => {
  const retainedDraft = { ...draft, isLatest: false };

  expect(isDraftVisible(retainedDraft, { ...storedLine, rev: 3 })).toBe(false);
});

test('hides the draft of a deleted line', () => {
  expect(isDraftVisible(draft, { ...storedLine, deletedAt: 1 })).toBe(false);
});
