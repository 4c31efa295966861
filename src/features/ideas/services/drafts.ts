import type { Session } from '@/lib/session';

const KEY_PREFIX = 'ideas/drafts/';

/** The draft on the Capture screen. The draft of an edit has its idea's id. */
export const NEW_IDEA_DRAFT_ID = 'new';

export function readDraft({ storage }: Session, draftId: string): string | undefined {
  return storage.read<string>(KEY_PREFIX + draftId);
}

export function hasDraft(session: Session, draftId: string): boolean {
  return readDraft(session, draftId) !== undefined;
}

export function writeDraft({ storage }: Session, draftId: string, text: string): void {
  storage.write(KEY_PREFIX + draftId, text);
}

export function removeDraft({ storage }: Session, draftId: string): void {
  storage.remove(KEY_PREFIX + draftId);
}
