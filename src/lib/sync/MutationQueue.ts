import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RefusalReason, RequestFailure } from '@/lib/firebase';
import type { JsonStorage } from '@/lib/storage';

import type { Mutation, MutationDefinition, RefusedMutation } from './mutations';

const PENDING_KEY_PREFIX = 'mutations/pending/';
const REFUSED_KEY_PREFIX = 'mutations/refused/';
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;
/** Refusals that a later attempt of the same request can pass. */
const TRANSIENT_REASONS: RefusalReason[] = ['unauthenticated', 'rateLimited'];

export interface MutationQueueState {
  pendingMutations: Mutation[];
  refusedMutations: RefusedMutation[];
  /** Whether the latest attempt got no answer from the backend. */
  isBackendUnreachable: boolean;
}

interface MutationQueueOptions<Context> {
  storage: JsonStorage;
  definitions: readonly MutationDefinition<Context>[];
  getContext: () => Context;
  classifyError: (error: unknown) => RequestFailure;
}

type Attempt =
  | { status: 'sending'; sequence: number }
  | { status: 'waiting'; timer: ReturnType<typeof setTimeout> };

interface FlushWaiter {
  orderingKey: string;
  resolve: () => void;
  reject: (error: unknown) => void;
}

function readMutations<Stored extends Mutation>(
  storage: JsonStorage,
  prefix: string
): Stored[] {
  return storage
    .listKeys(prefix)
    .flatMap((key) => storage.read<Stored>(key) ?? [])
    .sort((first, second) => first.sequence - second.sequence);
}

/** Persists each write, then sends it until the server accepts or refuses it. Starts paused. */
export class MutationQueue<Context> {
  readonly store: StoreApi<MutationQueueState>;
  private readonly options: MutationQueueOptions<Context>;
  private readonly attemptByOrderingKey = new Map<string, Attempt>();
  private readonly flushWaiters = new Set<FlushWaiter>();
  private nextSequence: number;
  private isPaused = true;

  constructor(options: MutationQueueOptions<Context>) {
    this.options = options;
    const pendingMutations = readMutations(options.storage, PENDING_KEY_PREFIX);
    const refusedMutations = readMutations<RefusedMutation>(
      options.storage,
      REFUSED_KEY_PREFIX
    );
    this.nextSequence =
      Math.max(
        pendingMutations.at(-1)?.sequence ?? 0,
        refusedMutations.at(-1)?.sequence ?? 0
      ) + 1;
    this.store = createStore<MutationQueueState>(() => ({
      pendingMutations,
      refusedMutations,
      isBackendUnreachable: false,
    }));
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
      lastMutation?.type === type && !this.isSending(lastMutation)
        ? definition.coalesce?.(lastMutation.payload, payload)
        : null;

    if (lastMutation && coalescedPayload) {
      this.writePending({ ...lastMutation, payload: coalescedPayload });
    } else {
      this.writePending({ sequence: this.nextSequence++, type, orderingKey, payload });
    }
    this.sendNext(orderingKey);
  }

  /** Resolves once nothing with `orderingKey` is pending. Rejects when an attempt fails. */
  flush(orderingKey: string): Promise<void> {
    return new Promise((resolve, reject) => {
      this.flushWaiters.add({ orderingKey, resolve, reject });
      this.cancelRetry(orderingKey);
      this.sendNext(orderingKey);
    });
  }

  /** Sends everything pending now, without waiting for retry delays. */
  resume(): void {
    this.isPaused = false;
    for (const { orderingKey } of this.store.getState().pendingMutations) {
      this.cancelRetry(orderingKey);
      this.sendNext(orderingKey);
    }
  }

  /** Starts no further request. Pending mutations stay in storage. */
  pause(): void {
    this.isPaused = true;
    for (const orderingKey of this.attemptByOrderingKey.keys()) {
      this.cancelRetry(orderingKey);
    }
  }

  dismissRefused(sequence: number): void {
    this.options.storage.remove(REFUSED_KEY_PREFIX + sequence);
    this.store.setState(({ refusedMutations }) => ({
      refusedMutations: refusedMutations.filter(
        (mutation) => mutation.sequence !== sequence
      ),
    }));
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
    } else if (!this.attemptByOrderingKey.has(orderingKey)) {
      void this.send(mutation, failureCount);
    }
  }

  private async send(mutation: Mutation, failureCount: number): Promise<void> {
    const { type, orderingKey, sequence, payload } = mutation;
    this.attemptByOrderingKey.set(orderingKey, { status: 'sending', sequence });
    try {
      await this.getDefinition(type).send(this.options.getContext(), payload);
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
    this.removePending(sequence);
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

  private recordRefusal(mutation: Mutation, reason: RefusalReason): void {
    const definition = this.getDefinition(mutation.type);
    if (definition.handleRefusal) {
      definition.handleRefusal(this.options.getContext(), mutation.payload, reason);
      return;
    }
    const refusedMutation: RefusedMutation = { ...mutation, reason };
    this.options.storage.write(REFUSED_KEY_PREFIX + mutation.sequence, refusedMutation);
    this.store.setState(({ refusedMutations }) => ({
      refusedMutations: [...refusedMutations, refusedMutation],
    }));
  }

  private writePending(mutation: Mutation): void {
    this.options.storage.write(PENDING_KEY_PREFIX + mutation.sequence, mutation);
    this.store.setState(({ pendingMutations }) => ({
      pendingMutations: [
        ...pendingMutations.filter(({ sequence }) => sequence !== mutation.sequence),
        mutation,
      ],
    }));
  }

  private removePending(sequence: number): void {
    this.options.storage.remove(PENDING_KEY_PREFIX + sequence);
    this.store.setState(({ pendingMutations }) => ({
      pendingMutations: pendingMutations.filter(
        (mutation) => mutation.sequence !== sequence
      ),
      isBackendUnreachable: false,
    }));
  }

  private takeFlushWaiters(orderingKey: string): FlushWaiter[] {
    const waiters = [...this.flushWaiters].filter(
      (waiter) => waiter.orderingKey === orderingKey
    );
    waiters.forEach((waiter) => this.flushWaiters.delete(waiter));
    return waiters;
  }
}
