import { Platform } from 'react-native';

import { LineInputModel } from '../services/input/LineInputModel';

/** A model whose native input holds `text`, with the caret at `caretOffset`. */
function createModel(text: string, caretOffset = text.length) {
  const model = new LineInputModel('line-1', text);
  model.readSelection({ start: caretOffset, end: caretOffset });
  return model;
}

/** Return was pressed between `head` and `tail`, and the input was told to show `tail`. */
function createSplitModel(head: string, tail: string) {
  const model = createModel(head + tail, head.length);
  model.readChange(`${head}\n${tail}`);
  model.setValue('line-2', tail, 0);
  return model;
}

function buildInsertion(offset: number, insertedText: string) {
  return { start: offset, end: offset, insertedText };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('text changes', () => {
  test('locates a repeated character at the caret', () => {
    expect(createModel('ooh', 1).readChange('oooh')).toEqual(buildInsertion(1, 'o'));
  });

  test('locates a deleted repeated character before the caret', () => {
    const change = createModel('oooh', 2).readChange('ooh');

    expect(change).toEqual({ start: 1, end: 2, insertedText: '' });
  });

  test('keeps a paste whole when it ends like the selection that it replaces', () => {
    const model = createModel('gulls');
    model.readSelection({ start: 0, end: 5 });

    expect(model.readChange('nets\n\nropes')).toEqual({
      start: 0,
      end: 5,
      insertedText: 'nets\n\nropes',
    });
  });

  test('reads a key that follows an applied split', () => {
    expect(createSplitModel('low', 'tide').readChange('atide')).toEqual(
      buildInsertion(0, 'a')
    );
  });

  test('recovers a key that reached the input before the split did', () => {
    const change = createSplitModel('low', 'tide').readChange('low\natide');

    expect(change).toEqual(buildInsertion(0, 'a'));
  });

  test('recovers each further key while the input stays stale', () => {
    const model = createSplitModel('low', 'tide');
    model.readChange('low\ntotide');
    model.setValue('line-2', 'totide', 2);

    expect(model.readChange('low\nto\ntide')).toEqual(buildInsertion(2, '\n'));
  });

  test.each(['\n', '\n\n'])(
    'reads %j after Return on an empty line as one Return',
    (text) => {
      expect(createSplitModel('', '').readChange(text)).toEqual(buildInsertion(0, '\n'));
    }
  );

  test('reads a repeated report of the split as no change', () => {
    expect(createSplitModel('low', '').readChange('low\n')).toEqual(
      buildInsertion(0, '')
    );
  });

  test('recovers an IME replacement while the input stays stale', () => {
    const model = createSplitModel('low', '');
    model.readChange('low\nk');
    model.setValue('line-2', 'k', 1);

    expect(model.readChange('low\nか')).toEqual({ start: 0, end: 1, insertedText: 'か' });
  });

  test('reads a later paste of the split line as a paste', () => {
    const model = createSplitModel('low', '');
    jest.advanceTimersByTime(1_000);

    expect(model.readChange('low\n')).toEqual(buildInsertion(0, 'low\n'));
  });

  test('does not mistake a repeat of the previous line for stale text', () => {
    expect(createSplitModel('love', '').readChange('love ')).toEqual(
      buildInsertion(0, 'love ')
    );
  });

  test('recovers a key that reached the input before a merge did', () => {
    const model = createModel('tide', 0);
    model.setValue('line-0', 'lowtide', 3);

    expect(model.readChange(' tide')).toEqual(buildInsertion(3, ' '));
  });

  test('lets a key replace a selection of the rewritten text', () => {
    const model = createModel('');
    model.setValue('line-0', 'low', 3);
    model.readSelection({ start: 0, end: 3 });

    expect(model.readChange('x')).toEqual({ start: 0, end: 3, insertedText: 'x' });
  });
});

describe('Backspace', () => {
  test('does not merge on iOS after a tap at the end, which fires no selection event', () => {
    expect(new LineInputModel('line-1', 'tide').readBackspace()).toBe(false);
  });

  test('merges on Android after a tap at the start, which fires no selection event', () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(new LineInputModel('line-1', 'tide').readBackspace()).toBe(true);
  });

  test('does not merge on iOS after a co-writer filled the unfocused line', () => {
    const model = new LineInputModel('line-1', '');
    model.setValue('line-1', 'tide', model.mapUnfocusedCaretOffset('tide'));

    expect(model.readBackspace()).toBe(false);
  });

  test('merges at the start of the line', () => {
    expect(createModel('tide', 0).readBackspace()).toBe(true);
  });

  test('does not merge over a selection that starts the line', () => {
    const model = createModel('tide');
    model.readSelection({ start: 0, end: 2 });

    expect(model.readBackspace()).toBe(false);
  });

  test('does not merge when Android reports the key after its deletion', () => {
    const model = createModel('t');
    model.readChange('');
    model.setValue('line-1', '', 0);

    expect(model.readBackspace()).toBe(false);
  });

  test('merges when a held key reaches the start of the line', () => {
    const model = createModel('t');
    model.readBackspace();
    model.readChange('');
    model.setValue('line-1', '', 0);

    expect(model.readBackspace()).toBe(true);
  });
});

test.each([
  ['before the caret', 'Oh, low tide', 7],
  ['after the caret', 'low tide rising', 3],
])(
  "keeps the caret at its word after a co-writer's insertion %s",
  (_, text, expected) => {
    expect(createModel('low tide', 3).mapCaretOffset(text)).toBe(expected);
  }
);
