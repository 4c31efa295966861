/** The states of data that opens from the phone's copy and then follows the server. */
export type Loadable<Data> =
  | { status: 'loading' }
  /** There is no connection and no copy on this phone. */
  | { status: 'offline' }
  | { status: 'error'; error: unknown; retry: () => void }
  /** `isLive` is false until the server has confirmed the phone's copy. */
  | { status: 'ready'; data: Data; isLive: boolean };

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
