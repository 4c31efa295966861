import type { StoreApi } from 'zustand/vanilla';

import type { RefusalReason, RequestFailure } from '@/lib/firebase';
import type { JsonStorage } from '@/lib/storage';

import type { Mutation, MutationDefinition, MutationQueueState } from './mutations';
import { MutationStore } from './MutationStore';

const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;
/** Refusals that a later attempt of the same request can pass. */
const TRANSIENT_REASONS: RefusalReason[] = ['unauthenticated', 'rateLimited'];

interface MutationQueueOptions<Context> {
  storage: JsonStorage;
  definitions: readonly MutationDefinition<Context>[];
  getContext: () => Context;
  classifyError: (error: unknown) => RequestFailure;
}

type Timer = ReturnType<typeof setTimeout>;

type Attempt =
  { status: 'sending'; sequence: number } | { status: 'waiting'; timer: Timer };

interface FlushWaiter {
  orderingKey: string;
  resolve: () => void;
  reject: (error: unknown) => void;
}

/** Persists each write, then sends it until the server accepts or refuses it. Starts paused. */
export class MutationQueue<Context> {
  readonly store: StoreApi<MutationQueueState>;
  private readonly options: MutationQueueOptions<Context>;
  private readonly mutations: MutationStore;
  private readonly attemptByOrderingKey = new Map<string, Attempt>();
  private readonly delayTimerBySequence = new Map<number, Timer>();
  private readonly flushWaiters = new Set<FlushWaiter>();
  private isPaused = true;

  constructor(options: MutationQueueOptions<Context>) {
    this.options = options;
    this.mutations = new MutationStore(options.storage);
    this.store = this.mutations.store;
  }

  enqueue<Payload>(
    definition: MutationDefinition<Context, Payload>,
    payload: Payload
  ): void {
    const { type } = this.getDefinition(definition.type);
    const orderingKey = definition.getOrderingKey(payload);
    const lastMutation = this.listPending(orderingKey).at(-1) as
      Mutation<Payload> | undefined;
    const coalescedPayload =
      lastMutation?.type === type && !lastMutation.wasSent
        ? definition.coalesce?.(lastMutation.payload, payload)
        : null;

    if (lastMutation && coalescedPayload) {
      this.mutations.writePending({ ...lastMutation, payload: coalescedPayload });
    } else {
      this.mutations.writePending({
        sequence: this.mutations.allocateSequence(),
        type,
        orderingKey,
        payload,
      });
    }
    this.sendNext(orderingKey);
  }

  /**
   * Keeps one pending mutation for each type and ordering key, whose `send` reads its data
   * from elsewhere. A new one waits `delayMs`; a later upsert does not extend that wait.
   */
  upsert<Payload>(
    definition: MutationDefinition<Context, Payload>,
    payload: Payload,
    delayMs: number
  ): void {
    const { type } = this.getDefinition(definition.type);
    const orderingKey = definition.getOrderingKey(payload);
    const existing = this.listPending(orderingKey).find((other) => other.type === type);
    if (existing && !this.isSending(existing)) {
      this.mutations.writePending({ ...existing, payload });
      return;
    }

    const sequence = this.mutations.allocateSequence();
    this.mutations.writePending({ sequence, type, orderingKey, payload });
    if (existing) {
      this.mutations.removePending(existing.sequence);
    }
    if (delayMs > 0 && !this.isPaused) {
      const timer = setTimeout(() => {
        this.delayTimerBySequence.delete(sequence);
        this.sendNext(orderingKey);
      }, delayMs);
      this.delayTimerBySequence.set(sequence, timer);
    } else {
      this.sendNext(orderingKey);
    }
  }

  /** Ends the waits of `upsert`. A retry keeps its backoff. */
  sendNow(orderingKey: string): void {
    this.listPending(orderingKey).forEach(({ sequence }) => this.cancelDelay(sequence));
    this.sendNext(orderingKey);
  }

  /** Resolves once nothing with `orderingKey` is pending. Rejects when an attempt fails. */
  flush(orderingKey: string): Promise<void> {
    return new Promise((resolve, reject) => {
      this.flushWaiters.add({ orderingKey, resolve, reject });
      this.cancelRetry(orderingKey);
      this.sendNow(orderingKey);
    });
  }

  /** Sends everything pending now, without waiting for retry delays. */
  resume(): void {
    this.isPaused = false;
    for (const { orderingKey } of this.store.getState().pendingMutations) {
      this.cancelRetry(orderingKey);
      this.sendNow(orderingKey);
    }
  }

  /** Starts no further request. Pending mutations stay in storage. */
  pause(): void {
    this.isPaused = true;
    for (const sequence of this.delayTimerBySequence.keys()) {
      this.cancelDelay(sequence);
    }
    for (const orderingKey of this.attemptByOrderingKey.keys()) {
      this.cancelRetry(orderingKey);
    }
  }

  dismissRefused(sequence: number): void {
    this.mutations.removeRefused(sequence);
  }

  getDefinition(type: string): MutationDefinition<Context> {
    const definition = this.options.definitions.find(
      (candidate) => candidate.type === type
    );
    if (!definition) {
      throw new Error(`mutation type ${type} has no registered definition`);
    }
    return definition;
  }

  private listPending(orderingKey: string): Mutation[] {
    const { pendingMutations } = this.store.getState();
    return pendingMutations.filter((mutation) => mutation.orderingKey === orderingKey);
  }

  private isSending({ orderingKey, sequence }: Mutation): boolean {
    const attempt = this.attemptByOrderingKey.get(orderingKey);
    return attempt?.status === 'sending' && attempt.sequence === sequence;
  }

  private sendNext(orderingKey: string, failureCount = 0): void {
    const [mutation] = this.listPending(orderingKey);
    if (!mutation) {
      this.takeFlushWaiters(orderingKey).forEach((waiter) => waiter.resolve());
    } else if (this.isPaused) {
      const error = new Error(
        `queue is paused with mutations pending for ${orderingKey}`
      );
      this.takeFlushWaiters(orderingKey).forEach((waiter) => waiter.reject(error));
    } else if (
      !this.attemptByOrderingKey.has(orderingKey) &&
      !this.delayTimerBySequence.has(mutation.sequence)
    ) {
      void this.send(mutation, failureCount);
    }
  }

  private async send(mutation: Mutation, failureCount: number): Promise<void> {
    const { type, orderingKey, sequence, payload } = mutation;
    this.attemptByOrderingKey.set(orderingKey, { status: 'sending', sequence });
    try {
      const definition = this.getDefinition(type);
      if (definition.coalesce && !mutation.wasSent) {
        this.mutations.writePending({ ...mutation, wasSent: true });
      }
      await definition.send(this.options.getContext(), payload);
    } catch (error) {
      const failure = this.options.classifyError(error);
      if (failure.kind !== 'refused' || TRANSIENT_REASONS.includes(failure.reason)) {
        this.store.setState({ isBackendUnreachable: failure.kind === 'unreachable' });
        this.takeFlushWaiters(orderingKey).forEach((waiter) => waiter.reject(error));
        this.scheduleRetry(orderingKey, failureCount + 1);
        return;
      }
      this.recordRefusal(mutation, failure.reason);
    }
    this.mutations.removePending(sequence);
    this.store.setState({ isBackendUnreachable: false });
    this.attemptByOrderingKey.delete(orderingKey);
    this.sendNext(orderingKey);
  }

  private scheduleRetry(orderingKey: string, failureCount: number): void {
    if (this.isPaused) {
      this.attemptByOrderingKey.delete(orderingKey);
      return;
    }
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
      MAX_RETRY_DELAY_MS
    );
    const timer = setTimeout(() => {
      this.attemptByOrderingKey.delete(orderingKey);
      this.sendNext(orderingKey, failureCount);
    }, delayMs);
    this.attemptByOrderingKey.set(orderingKey, { status: 'waiting', timer });
  }

  private cancelRetry(orderingKey: string): void {
    const attempt = this.attemptByOrderingKey.get(orderingKey);
    if (attempt?.status === 'waiting') {
      clearTimeout(attempt.timer);
      this.attemptByOrderingKey.delete(orderingKey);
    }
  }

  private cancelDelay(sequence: number): void {
    clearTimeout(this.delayTimerBySequence.get(sequence));
    this.delayTimerBySequence.delete(sequence);
  }

  private recordRefusal(mutation: Mutation, reason: RefusalReason): void {
    const definition = this.getDefinition(mutation.type);
    if (definition.handleRefusal) {
      definition.handleRefusal(this.options.getContext(), mutation.payload, reason);
    } else {
      this.mutations.writeRefused({ ...mutation, reason });
    }
  }

  private takeFlushWaiters(orderingKey: string): FlushWaiter[] {
    const waiters = [...this.flushWaiters].filter(
      (waiter) => waiter.orderingKey === orderingKey
    );
    waiters.forEach((waiter) => this.flushWaiters.delete(waiter));
    return waiters;
  }
}
