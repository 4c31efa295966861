import type { Session } from '@/lib/session';

/** The typed message, kept on the phone until it is answered. */
export interface MessageDraft {
  text: string;
  /** Set once this text has been sent, so that a retry repeats the same request. */
  messageId: string | null;
}

export const EMPTY_DRAFT: MessageDraft = { text: '', messageId: null };

function getStorageKey(projectId: string): string {
  return `assistantDraft/${projectId}`;
}

export function readDraft({ storage }: Session, projectId: string): MessageDraft {
  return storage.read<MessageDraft>(getStorageKey(projectId)) ?? EMPTY_DRAFT;
}

export function writeDraft(
  { storage }: Session,
  projectId: string,
  draft: MessageDraft
): void {
  if (draft.text === '') {
    storage.remove(getStorageKey(projectId));
  } else {
    storage.write(getStorageKey(projectId), draft);
  }
}
