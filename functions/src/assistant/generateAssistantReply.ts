import type {
  AssistantExchange,
  generateAssistantReplyCallable,
  Profile,
  RequestOf,
} from '@couplet/domain';

import { readActiveProject, runWithRateLimit } from '../core';
import type { LanguageModel } from '../languageModel';
import { readLyricSections } from '../lyrics';
import { generateReplyText } from './generateReplyText';
import { createExchange, readExchange, readRecentMessages } from './messageDocuments';
import { buildCoachingInput } from './prompt';

export async function generateAssistantReply(
  languageModel: LanguageModel,
  { projectId, messageId, text }: RequestOf<typeof generateAssistantReplyCallable>,
  { id: userId }: Profile
): Promise<AssistantExchange> {
  const project = await readActiveProject(projectId, userId);
  const storedExchange = await readExchange(userId, messageId);
  if (storedExchange) {
    return storedExchange;
  }

  try {
    return await runWithRateLimit(userId, 'assistantReply', async () => {
      const [history, sections] = await Promise.all([
        readRecentMessages(userId, projectId),
        readLyricSections(projectId),
      ]);
      const input = buildCoachingInput(project, sections, text);
      const replyText = await generateReplyText(languageModel, history, input);
      return createExchange({ id: messageId, projectId, userId, text }, replyText);
    });
  } catch (error) {
    // Of two concurrent requests with one `messageId`, the slower fails and is refunded.
    const concurrentExchange = await readExchange(userId, messageId);
    if (!concurrentExchange) {
      throw error;
    }
    return concurrentExchange;
  }
}
