import { buildEditedLine } from '@couplet/domain';

import { createEditBuffer, type LineEdit } from '../services/editBuffer';

function buildEdit(text: string, fields: Partial<LineEdit> = {}): LineEdit {
  return { language: 'es', lineId: 'first', line: buildEditedLine(text, 1), ...fields };
}

function bufferEdits(...edits: LineEdit[]) {
  const savedEdits: LineEdit[] = [];
  const editBuffer = createEditBuffer((edit) => savedEdits.push(edit));
  edits.forEach(editBuffer.add);
  return { editBuffer, savedEdits };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('saves only the last keystroke, once typing pauses', () => {
  const { savedEdits } = bufferEdits(buildEdit('L'), buildEdit('La'));

  jest.runAllTimers();

  expect(savedEdits).toEqual([buildEdit('La')]);
});

test('flush saves the edit of every line and language', () => {
  const edits = [
    buildEdit('La tetera'),
    buildEdit('La radio', { lineId: 'second' }),
    buildEdit('La bouilloire', { language: 'fr' }),
  ];
  const { editBuffer, savedEdits } = bufferEdits(...edits);

  editBuffer.flush();

  expect(savedEdits).toEqual(edits);
});

test('saves an edit once', () => {
  const { editBuffer, savedEdits } = bufferEdits(buildEdit('La'));

  editBuffer.flush();
  editBuffer.flush();
  jest.runAllTimers();

  expect(savedEdits).toHaveLength(1);
});
