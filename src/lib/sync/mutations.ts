import type { RefusalReason } from '@/lib/firebase';

/** A write that stays on the phone until the server acknowledges it. */
export interface Mutation<Payload = unknown> {
  /** Rises with each enqueued mutation, which restores their order after a restart. */
  sequence: number;
  type: string;
  orderingKey: string;
  payload: Payload;
  /** The server may have applied this payload, so no later one is coalesced into it. */
  wasSent?: boolean;
}

export interface RefusedMutation extends Mutation {
  reason: RefusalReason;
}

export interface MutationQueueState {
  pendingMutations: Mutation[];
  refusedMutations: RefusedMutation[];
  /** Whether the latest attempt got no answer from the backend. */
  isBackendUnreachable: boolean;
}

/** Declared with method syntax, so that one list can hold definitions of any payload type. */
export interface MutationDefinition<Context, Payload = unknown> {
  /** Stored with each mutation: renaming it needs a storage migration. */
  type: string;
  /** Mutations with equal keys run one at a time, in order. A project's key is its id. */
  getOrderingKey(payload: Payload): string;
  /** Makes the request and stores its result. It can run again, so it must be idempotent. */
  send(context: Context, payload: Payload): Promise<void>;
  /** Combines a payload with the waiting one before it. `null` keeps them separate. */
  coalesce?(waitingPayload: Payload, payload: Payload): Payload | null;
  /** Takes over a refused payload. Without it, the queue keeps a RefusedMutation. */
  handleRefusal?(context: Context, payload: Payload, reason: RefusalReason): void;
  /** The user's own words in the payload, which they can view and copy. */
  getUserText?(payload: Payload): string;
  /** How many changes the payload counts as for the user. The default is 1. */
  countChanges?(payload: Payload): number;
}

export function selectPayloads<Payload>(
  mutations: readonly Mutation[],
  definition: MutationDefinition<never, Payload>
): Payload[] {
  return mutations
    .filter(
      (mutation): mutation is Mutation<Payload> => mutation.type === definition.type
    )
    .map((mutation) => mutation.payload);
}
