import { extractQuestions } from '../services/replyText';

test('extracts each question and omits the statements', () => {
  const reply =
    'The car never moves. Who is inside? Start there.\n\n1. What do they want?';

  expect(extractQuestions(reply)).toBe('Who is inside?\n1. What do they want?');
});

test('keeps a question whole when it quotes a sentence', () => {
  const reply = 'Why does “Stay. Please stay” come last?';

  expect(extractQuestions(reply)).toBe(reply);
});

test('omits a question that the reply only quotes', () => {
  expect(extractQuestions('You ask “who knew?” Does she know?')).toBe('Does she know?');
});
