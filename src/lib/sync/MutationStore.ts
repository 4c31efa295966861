import { createStore, type StoreApi } from 'zustand/vanilla';

import type { JsonStorage } from '@/lib/storage';

import type { Mutation, MutationQueueState, RefusedMutation } from './mutations';

const PENDING_KEY_PREFIX = 'mutations/pending/';
const REFUSED_KEY_PREFIX = 'mutations/refused/';

/** Imports no value from `@/lib/storage`, which loads MMKV: the simulation runs in plain Node. */
function readMutations<Stored extends Mutation>(
  storage: JsonStorage,
  prefix: string
): Stored[] {
  return storage
    .listKeys(prefix)
    .flatMap((key) => storage.read<Stored>(key) ?? [])
    .sort((first, second) => first.sequence - second.sequence);
}

function omitSequence<Stored extends Mutation>(
  mutations: Stored[],
  sequence: number
): Stored[] {
  return mutations.filter((mutation) => mutation.sequence !== sequence);
}

/** The queue's mutations in order of sequence. Each change is on disk before it is published. */
export class MutationStore {
  readonly store: StoreApi<MutationQueueState>;
  private readonly storage: JsonStorage;
  private lastSequence: number;

  constructor(storage: JsonStorage) {
    const pendingMutations = readMutations(storage, PENDING_KEY_PREFIX);
    const refusedMutations = readMutations<RefusedMutation>(storage, REFUSED_KEY_PREFIX);
    this.storage = storage;
    this.lastSequence = Math.max(
      pendingMutations.at(-1)?.sequence ?? 0,
      refusedMutations.at(-1)?.sequence ?? 0
    );
    this.store = createStore<MutationQueueState>(() => ({
      pendingMutations,
      refusedMutations,
      isBackendUnreachable: false,
    }));
  }

  allocateSequence(): number {
    this.lastSequence += 1;
    return this.lastSequence;
  }

  /** Adds the mutation, or replaces the one with its sequence. */
  writePending(mutation: Mutation): void {
    this.storage.write(PENDING_KEY_PREFIX + mutation.sequence, mutation);
    this.store.setState(({ pendingMutations }) => ({
      pendingMutations: [
        ...omitSequence(pendingMutations, mutation.sequence),
        mutation,
      ].sort((first, second) => first.sequence - second.sequence),
    }));
  }

  removePending(sequence: number): void {
    this.storage.remove(PENDING_KEY_PREFIX + sequence);
    this.store.setState(({ pendingMutations }) => ({
      pendingMutations: omitSequence(pendingMutations, sequence),
    }));
  }

  writeRefused(mutation: RefusedMutation): void {
    this.storage.write(REFUSED_KEY_PREFIX + mutation.sequence, mutation);
    this.store.setState(({ refusedMutations }) => ({
      refusedMutations: [...omitSequence(refusedMutations, mutation.sequence), mutation],
    }));
  }

  removeRefused(sequence: number): void {
    this.storage.remove(REFUSED_KEY_PREFIX + sequence);
    this.store.setState(({ refusedMutations }) => ({
      refusedMutations: omitSequence(refusedMutations, sequence),
    }));
  }
}
