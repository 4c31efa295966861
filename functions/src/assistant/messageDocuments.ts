import {
  COLLECTIONS,
  type AssistantExchange,
  type AssistantMessage,
} from '@couplet/domain';
import type { Query } from 'firebase-admin/firestore';

import {
  getCollectionRef,
  getDocumentRef,
  readActiveProject,
  readDocument,
  readDocuments,
  runTransaction,
} from '../core';

/** Even, so that the history starts with a writer's message. */
const RECENT_MESSAGE_COUNT = 12;

/** `idSchema` excludes the period, so no client's `messageId` equals a reply's id. */
function getReplyId(messageId: string): string {
  return `${messageId}.reply`;
}

function queryMessages(uid: string, projectId: string): Query<AssistantMessage> {
  return getCollectionRef(COLLECTIONS.assistantMessages(uid)).where(
    'projectId',
    '==',
    projectId
  );
}

/** Oldest first. */
export async function readRecentMessages(
  uid: string,
  projectId: string
): Promise<AssistantMessage[]> {
  const messages = await readDocuments(
    queryMessages(uid, projectId).orderBy('createdAt', 'desc').limit(RECENT_MESSAGE_COUNT)
  );
  return messages.reverse();
}

export async function readExchange(
  uid: string,
  messageId: string
): Promise<AssistantExchange | undefined> {
  const collection = COLLECTIONS.assistantMessages(uid);
  const reply = await readDocument(getDocumentRef(collection, getReplyId(messageId)));
  const message = reply && (await readDocument(getDocumentRef(collection, messageId)));
  return message && { message, reply };
}

/**
 * Rejects when the message exists. Checks membership again, because the account or the
 * project can be deleted while the model answers.
 */
export function createExchange(
  { id, projectId, userId, text }: Omit<AssistantMessage, 'role' | 'createdAt'>,
  replyText: string
): Promise<AssistantExchange> {
  const collection = COLLECTIONS.assistantMessages(userId);
  return runTransaction(async (transaction) => {
    await readActiveProject(projectId, userId, transaction);
    const createdAt = Date.now();
    const message: AssistantMessage = {
      id,
      projectId,
      userId,
      role: 'user',
      text,
      createdAt,
    };
    const reply: AssistantMessage = {
      ...message,
      id: getReplyId(id),
      role: 'assistant',
      text: replyText,
      createdAt: createdAt + 1,
    };
    transaction.create(getDocumentRef(collection, message.id), message);
    transaction.create(getDocumentRef(collection, reply.id), reply);
    return { message, reply };
  });
}
