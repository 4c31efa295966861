import {
  COLLECTIONS,
  generateAssistantReplyCallable,
  type AssistantMessage,
  type RequestOf,
} from '@couplet/domain';
import { limit, orderBy, where } from 'firebase/firestore';

import { flushLyrics } from '@/features/lyrics';
import { callFunction } from '@/lib/firebase';
import { defineLiveCollection, writeCachedListItem, type LiveQuery } from '@/lib/queries';
import type { Session } from '@/lib/session';

const VISIBLE_MESSAGE_COUNT = 100;
/** Covers both of the server's attempts. */
const REPLY_TIMEOUT_MS = 75_000;

export type MessageRequest = RequestOf<typeof generateAssistantReplyCallable>;

export function defineMessagesQuery(
  uid: string,
  projectId: string
): LiveQuery<AssistantMessage[]> {
  return defineLiveCollection(COLLECTIONS.assistantMessages(uid), {
    name: projectId,
    constraints: [
      where('projectId', '==', projectId),
      orderBy('createdAt', 'desc'),
      limit(VISIBLE_MESSAGE_COUNT),
    ],
  });
}

/** Sends pending lyric edits first, so that the model reads what the writer sees. */
export async function sendMessage(
  session: Session,
  request: MessageRequest
): Promise<void> {
  await flushLyrics(session, request.projectId);
  const { message, reply } = await callFunction(
    session,
    generateAssistantReplyCallable,
    request,
    REPLY_TIMEOUT_MS
  );
  const messagesQuery = defineMessagesQuery(session.uid, request.projectId);
  writeCachedListItem(session, messagesQuery, message.id, message);
  writeCachedListItem(session, messagesQuery, reply.id, reply);
}
