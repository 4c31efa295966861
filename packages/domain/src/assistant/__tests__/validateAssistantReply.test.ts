import {
  FALLBACK_ASSISTANT_REPLY,
  validateAssistantReply,
} from '../validateAssistantReply';
import formattingVariants from './fixtures/formattingVariants.json';
import heldOutReplies from './fixtures/heldOutReplies.json';
import replies from './fixtures/replies.json';

function buildQuotingReply(wordCount: number): string {
  return `Why does “${Array(wordCount).fill('rain').join(' ')}” matter?`;
}

test.each([...replies, ...formattingVariants, ...heldOutReplies])(
  'agrees with the model-labelled case $id',
  ({ reply, expected }) => {
    expect(validateAssistantReply(reply).isValid).toBe(expected === 'accept');
  }
);

test('accepts the fallback reply', () => {
  expect(validateAssistantReply(FALLBACK_ASSISTANT_REPLY)).toEqual({ isValid: true });
});

test('accepts two singable lines', () => {
  const reply = 'I kept the key\nYou changed the lock on me\nWhat happened in between?';

  expect(validateAssistantReply(reply)).toEqual({ isValid: true });
});

test('rejects three singable lines', () => {
  const reply =
    'I kept the key\nYou changed the lock on me\nAnd threw it in the sea\nGood?';

  expect(validateAssistantReply(reply)).toEqual({
    isValid: false,
    reason: 'singableLines',
  });
});

test('accepts a quotation of 12 words', () => {
  expect(validateAssistantReply(buildQuotingReply(12))).toEqual({ isValid: true });
});

test('rejects a quotation of 13 words', () => {
  expect(validateAssistantReply(buildQuotingReply(13))).toEqual({
    isValid: false,
    reason: 'longQuotation',
  });
});

test('rejects a reply without a question', () => {
  expect(validateAssistantReply('Keep going.')).toEqual({
    isValid: false,
    reason: 'noQuestion',
  });
});
