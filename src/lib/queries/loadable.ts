import type { UseQueryResult } from '@tanstack/react-query';

/** The states of data that opens from the phone's copy and then follows the server. */
export type Loadable<Data> =
  | { status: 'loading' }
  /** There is no connection and no copy on this phone. */
  | { status: 'offline' }
  | { status: 'error'; error: unknown; retry: () => void }
  /** `isLive` is false until the server has confirmed the phone's copy. */
  | { status: 'ready'; data: Data; isLive: boolean };

/** The state of a one-time query that has no data yet. */
export function getUnloadedState(
  { error, refetch }: Pick<UseQueryResult, 'error' | 'refetch'>,
  isOnline: boolean
): Loadable<never> {
  if (!isOnline) {
    return { status: 'offline' };
  }
  return error
    ? { status: 'error', error, retry: () => void refetch() }
    : { status: 'loading' };
}

export function mapLoadable<Data, MappedData>(
  loadable: Loadable<Data>,
  mapData: (data: Data) => MappedData
): Loadable<MappedData> {
  return loadable.status === 'ready'
    ? { ...loadable, data: mapData(loadable.data) }
    : loadable;
}

export function getLoadedData<Data>(loadable: Loadable<Data>): Data | undefined {
  return loadable.status === 'ready' ? loadable.data : undefined;
}

/** Applies queued writes to a stored list. They show even before the list has ever loaded. */
export function overlayQueuedWrites<Item>(
  stored: Loadable<Item[]>,
  writeCount: number,
  applyWrites: (storedItems: Item[]) => Item[]
): Loadable<Item[]> {
  if (writeCount === 0) {
    return stored;
  }
  if (stored.status === 'loading' || stored.status === 'offline') {
    return { status: 'ready', data: applyWrites([]), isLive: false };
  }
  return mapLoadable(stored, applyWrites);
}
