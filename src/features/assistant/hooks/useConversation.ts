import type { AssistantMessage } from '@couplet/domain';
import { useMutation } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getLoadedData, mapLoadable, useLiveQuery, type Loadable } from '@/lib/queries';
import { useSession } from '@/lib/session';

import {
  defineMessagesQuery,
  sendMessage,
  type MessageRequest,
} from '../services/conversation';
import {
  EMPTY_DRAFT,
  readDraft,
  writeDraft,
  type MessageDraft,
} from '../services/drafts';

export interface Conversation {
  /** Oldest first. */
  messages: Loadable<AssistantMessage[]>;
  /** The text of the input: empty while it is being sent, and back after a failure. */
  draftText: string;
  /** The message that awaits its reply. */
  pendingText: string | null;
  error: Error | null;
  setDraftText: (text: string) => void;
  sendText: (text: string) => void;
}

export function useConversation(projectId: string, isListening: boolean): Conversation {
  const session = useSession();
  const messages = mapLoadable(
    useLiveQuery(defineMessagesQuery(session.uid, projectId), { isListening }),
    (storedMessages) => sortBy(storedMessages, ['createdAt'])
  );
  const [storedDraft, setStoredDraft] = useState(() => readDraft(session, projectId));
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: (request: MessageRequest) => sendMessage(session, request),
  });

  // The history can deliver a reply before the response does, or when the response is lost.
  const isAnswered = getLoadedData(messages)?.some(
    ({ id }) => id === storedDraft.messageId
  );
  const draft = isAnswered ? EMPTY_DRAFT : storedDraft;
  const isAwaitingReply = isPending && draft.messageId !== null;

  function saveDraft(nextDraft: MessageDraft): void {
    writeDraft(session, projectId, nextDraft);
    setStoredDraft(nextDraft);
  }

  function setDraftText(text: string): void {
    reset();
    saveDraft({ text, messageId: null });
  }

  function sendText(text: string): void {
    const messageId = (text === draft.text ? draft.messageId : null) ?? randomUUID();
    saveDraft({ text, messageId });
    mutate({ projectId, messageId, text }, { onSuccess: () => saveDraft(EMPTY_DRAFT) });
  }

  return {
    messages,
    draftText: isAwaitingReply ? '' : draft.text,
    pendingText: isAwaitingReply ? draft.text.trim() : null,
    error: isAnswered ? null : error,
    setDraftText,
    sendText,
  };
}
