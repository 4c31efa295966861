import { formatReplyAsPlainText } from '../markdown';

test.each([
  ['emphasis', 'Is it **really** _over_?', 'Is it really over?'],
  ['a heading', '### Next\nWho left?', 'Next\nWho left?'],
  ['bullets', '- Who?\n* Where?', '• Who?\n• Where?'],
  ['a numbered list', '1. Who?\n2) Where?', '1. Who?\n2) Where?'],
  ['a block quote', '> Who left?', 'Who left?'],
  ['a code fence', '```text\nWho left?\n```', 'Who left?'],
  ['repeated blank lines', 'Good.\r\n\r\n\r\nWho left?', 'Good.\n\nWho left?'],
  ['an underscore within a word', 'Is it in take_2?', 'Is it in take_2?'],
])('formats %s', (_name, reply, expectedText) => {
  expect(formatReplyAsPlainText(reply)).toBe(expectedText);
});
