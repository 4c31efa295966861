import type { ReceivedDraft } from '@couplet/domain';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';

import type { CowriterState } from '../services/presence/CowriterTracker';

interface CowriterCursor {
  writerId: string;
  offset: number;
}

export interface LinePresence {
  cursors: CowriterCursor[];
  drafts: ReceivedDraft[];
}

export interface PresenceState {
  cowriterById: Record<string, CowriterState>;
  /** An entry keeps its identity while it is unchanged, so that only its row re-renders. */
  presenceByLineId: ReadonlyMap<string, LinePresence>;
}

export type PresenceStore = StoreApi<PresenceState>;

export function createPresenceStore(): PresenceStore {
  return createStore<PresenceState>(() => ({
    cowriterById: {},
    presenceByLineId: new Map(),
  }));
}

function groupPresenceByLine(
  cowriterById: PresenceState['cowriterById']
): Map<string, LinePresence> {
  const presenceByLineId = new Map<string, LinePresence>();
  const getEntry = (lineId: string): LinePresence => {
    const entry = presenceByLineId.get(lineId) ?? { cursors: [], drafts: [] };
    presenceByLineId.set(lineId, entry);
    return entry;
  };
  for (const [writerId, { cursor, drafts }] of Object.entries(cowriterById)) {
    if (cursor) getEntry(cursor.lineId).cursors.push({ writerId, offset: cursor.offset });
    drafts.forEach((draft) => getEntry(draft.id).drafts.push(draft));
  }
  return presenceByLineId;
}

export function setCowriterState(
  store: PresenceStore,
  writerId: string,
  cowriter: CowriterState
): void {
  const previousState = store.getState();
  const cowriterById = { ...previousState.cowriterById, [writerId]: cowriter };
  const presenceByLineId = groupPresenceByLine(cowriterById);
  for (const [lineId, previousEntry] of previousState.presenceByLineId) {
    if (isEqual(previousEntry, presenceByLineId.get(lineId))) {
      presenceByLineId.set(lineId, previousEntry);
    }
  }
  store.setState({ cowriterById, presenceByLineId });
}

export function hasOnlineCowriter(store: PresenceStore): boolean {
  return Object.values(store.getState().cowriterById).some(
    (cowriter) => cowriter.status !== 'offline'
  );
}
