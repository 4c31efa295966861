export * from './callables';
export { formatReplyAsPlainText } from './markdown';
export { splitSentences } from './sentences';
export * from './types';
export * from './validateAssistantReply';
