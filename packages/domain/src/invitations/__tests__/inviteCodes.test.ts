import {
  encodeInviteCode,
  formatInviteCode,
  INVITE_CODE_LENGTH,
  parseInviteCode,
} from '../inviteCodes';

const CODE = '7KQ2M9XD4TWB1H0C';

test.each([
  ['the bare code', CODE],
  ['the grouped code', '7KQ2-M9XD-4TWB-1H0C'],
  ['lower case with spaces', ' 7kq2 m9xd 4twb 1h0c\n'],
  ['letters typed for digits', '7KQ2-M9XD-4TWB-lHOC'],
  ['dashes from smart punctuation', '7KQ2–M9XD–4TWB–1H0C'],
  ['the app link', `couplet://invite/${CODE}`],
  ['a link with a query', `http://localhost:8081/invite/${CODE}?from=chat`],
  ['a message with the link', `Write with me: couplet://invite/${CODE}. See you there`],
  ['a message with the code', 'Your code is 7KQ2-M9XD-4TWB-1H0C, see you there'],
])('parses %s', (_description, text) => {
  expect(parseInviteCode(text)).toBe(CODE);
});

test.each(['', 'hello', CODE.slice(1), `${CODE}7`, 'couplet://invite/'])(
  'finds no code in "%s"',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  }
);

test('parses a generated code back from its formatted form', () => {
  const code = encodeInviteCode(
    Uint8Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => index * 17)
  );

  expect(parseInviteCode(formatInviteCode(code))).toBe(code);
});
