import type { Cursor, Presence, ReceivedDraft } from '@couplet/domain';
import { debounce } from 'es-toolkit';

import { HEARTBEAT_INTERVAL_MS } from './PresencePublisher';

export const PRESENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
export const TYPING_TIMEOUT_MS = 2_500;

export interface CowriterState {
  status: 'offline' | 'online' | 'typing';
  cursor: Cursor | null;
  drafts: ReceivedDraft[];
}

export const OFFLINE_STATE: CowriterState = {
  status: 'offline',
  cursor: null,
  drafts: [],
};

/**
 * Derives one co-writer's state from the changes of their presence document. All timeouts
 * run on this device, from the moment of receipt, so the clocks need not agree.
 */
export class CowriterTracker {
  private state = OFFLINE_STATE;
  private readonly receivedAtByLineId = new Map<string, number>();

  private readonly schedulePresenceExpiry = debounce(
    () => this.setState(OFFLINE_STATE),
    PRESENCE_TIMEOUT_MS
  );
  private readonly scheduleTypingExpiry = debounce(
    () => this.setState({ ...this.state, status: 'online' }),
    TYPING_TIMEOUT_MS
  );

  constructor(private readonly onChange: (state: CowriterState) => void) {}

  /** `null` means that the co-writer left. Their drafts remain until committed or expired. */
  receive(presence: Presence | null): void {
    const retainedDrafts = this.listRetainedDrafts(presence?.cursor?.lineId);
    if (!presence) {
      this.scheduleTypingExpiry.cancel();
      this.setState({ ...OFFLINE_STATE, drafts: retainedDrafts });
      return;
    }

    const { id, cursor, draftLine } = presence;
    const previousDraft = this.state.drafts.find((draft) => draft.id === draftLine?.id);
    const hasTyped = draftLine !== null && draftLine.text !== previousDraft?.text;
    if (draftLine) this.receivedAtByLineId.set(draftLine.id, Date.now());
    if (hasTyped) this.scheduleTypingExpiry();
    this.schedulePresenceExpiry();
    this.setState({
      status: hasTyped || this.state.status === 'typing' ? 'typing' : 'online',
      cursor,
      drafts: draftLine
        ? [...retainedDrafts, { ...draftLine, writerId: id, isLatest: true }]
        : retainedDrafts,
    });
  }

  /** Forgets the co-writer until their next change. */
  reset(): void {
    this.schedulePresenceExpiry.cancel();
    this.scheduleTypingExpiry.cancel();
    this.setState(OFFLINE_STATE);
  }

  /** The drafts of lines that the co-writer has left, whose commits may be in flight. */
  private listRetainedDrafts(cursorLineId: string | undefined): ReceivedDraft[] {
    const oldestReceivedAt = Date.now() - PRESENCE_TIMEOUT_MS;
    return this.state.drafts
      .filter(({ id, text }) => id !== cursorLineId && text !== '')
      .filter(({ id }) => (this.receivedAtByLineId.get(id) ?? 0) > oldestReceivedAt)
      .map((draft) => ({ ...draft, isLatest: false }));
  }

  private setState(state: CowriterState): void {
    this.state = state;
    this.onChange(state);
  }
}
